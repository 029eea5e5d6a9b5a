import { systemClock } from "@/services/clock";
import { devicePosition } from "@/services/device-position";
import { createHttpApi } from "@/services/http-api";
import { serverUrl } from "@/services/server-url";
import type { Services } from "@/services/services";
import { createDeviceReminders } from "../../dev/app/reminders/device-reminders";

export const edition: Services = {
  api: createHttpApi(serverUrl),
  billing: null,
  reminders: createDeviceReminders(),
  clock: systemClock,
  position: devicePosition,
};
