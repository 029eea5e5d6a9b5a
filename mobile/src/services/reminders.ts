import type { PermissionState } from "./position";

export interface Reminders {
  permission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
}
