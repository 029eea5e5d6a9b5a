import { createHttpApi } from "@/services/http-api";
import { serverUrl } from "@/services/server-url";
import type { Services } from "@/services/services";
import { localBilling } from "../../dev/app/billing/local-billing";
import { DevelopmentControl } from "../../dev/app/control/control";
import { simulatedClock, simulatedPosition } from "../../dev/app/control/simulation";
import { createDeviceReminders } from "../../dev/app/reminders/device-reminders";
import { SamplePicture } from "../../dev/app/sample-picture/sample-picture";

export const edition: Services = {
  api: createHttpApi(serverUrl),
  billing: localBilling,
  reminders: createDeviceReminders(simulatedClock),
  clock: simulatedClock,
  position: simulatedPosition,
  MapTool: DevelopmentControl,
  PictureTool: SamplePicture,
};
