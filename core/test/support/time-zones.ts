import { afterAll, beforeAll, expect, vi } from "vitest";

export const DEVICE_TIME_ZONES = ["UTC", "Europe/Copenhagen", "Europe/London", "America/New_York"];

/** Runs the enclosing suite with the process in another time zone. */
export function runInTimeZone(timeZone) {
  beforeAll(() => {
    vi.stubEnv("TZ", timeZone);
    expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(timeZone);
  });
  afterAll(() => vi.unstubAllEnvs());
}
