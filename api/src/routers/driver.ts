import * as account from "../controllers/account.ts";
import * as reports from "../controllers/reports.ts";
import * as sessions from "../controllers/sessions.ts";
import * as vehicles from "../controllers/vehicles.ts";
import { endpoint } from "./endpoint.ts";

export const driverEndpoints = [
  endpoint("post", "/auth/code", "public", account.mailCode),
  endpoint("post", "/auth/verify", "public", account.verifyCode),
  endpoint("post", "/auth/sign-out", "driver", account.signOut),

  endpoint("get", "/account", "driver", account.read),
  endpoint("patch", "/account", "subscriber", account.chooseVehicle),
  endpoint("delete", "/account", "driver", account.remove),
  endpoint("post", "/account/receipt", "driver", account.redeemReceipt),

  endpoint("get", "/vehicles", "driver", vehicles.list),
  endpoint("post", "/vehicles", "subscriber", vehicles.add),
  endpoint("get", "/vehicles/:id", "driver", vehicles.read),
  endpoint("put", "/vehicles/:id", "subscriber", vehicles.replace),
  endpoint("patch", "/vehicles/:id", "subscriber", vehicles.change),
  endpoint("delete", "/vehicles/:id", "driver", vehicles.remove),

  endpoint("get", "/sessions", "driver", sessions.list),
  endpoint("post", "/sessions", "subscriber", sessions.start),
  endpoint("get", "/sessions/:id", "driver", sessions.read),
  endpoint("put", "/sessions/:id", "driver", sessions.change),
  endpoint("patch", "/sessions/:id", "driver", sessions.change),
  endpoint("delete", "/sessions/:id", "driver", sessions.remove),

  endpoint("post", "/reports", "driver", reports.send),
];
