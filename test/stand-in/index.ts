import { URLPattern } from "node:url";
import { accountRepositories, accountServices } from "@kvarter/api/container/accounts";
import * as sync from "@kvarter/api/controllers/sync";
import { migrate } from "@kvarter/api/db/migrate";
import { Refusal } from "@kvarter/api/errors";
import { authorize, runController } from "@kvarter/api/http/dispatch";
import { driverEndpoints } from "@kvarter/api/routers/driver";
import { readSettings } from "@kvarter/api/settings";
import { asValue, createContainer } from "awilix";
import Sqlite from "better-sqlite3";
import { once } from "es-toolkit/function";
import Joi from "joi";
import { Kysely, SqliteDialect } from "kysely";
import { localReceipts } from "../../dev/server/local-receipts.ts";
import { setPlan } from "../../dev/server/logins.ts";
import { createZoneFeed } from "./zone-feed.ts";

const overTheWire = (value) =>
  value === undefined ? undefined : JSON.parse(JSON.stringify(value));

const kyselyOn = (database) => new Kysely({ dialect: new SqliteDialect({ database }) });

/** Copying the tables is far quicker than making them again. */
const emptyTables = once(async () => {
  const database = new Sqlite(":memory:");
  await migrate(kyselyOn(database));
  return database.serialize();
});

/** The API's own account services, on a database that lives in memory. */
function inMemoryServices(mailer) {
  const db = kyselyOn(async () => new Sqlite(await emptyTables()));
  return createContainer().register({
    ...accountRepositories,
    ...accountServices,
    db: asValue(db),
    settings: asValue(readSettings({})),
    now: asValue(() => Date.now()),
    mailer: asValue(mailer),
    receiptChecker: asValue(localReceipts),
  }).cradle;
}

/** The app's `Api`, with no server, socket or file. It follows fake timers. */
export function createStandIn({ catalogue = {}, pageSize = 1000 } = {}) {
  const codes = new Map();
  const deps = inMemoryServices({
    async send({ to, text }) {
      if (standIn.mailIsDown) throw new Refusal("unavailable", "The mail could not be sent.");
      if (to.endsWith(".invalid")) throw new Refusal("undeliverable", "Check the address.");
      codes.set(to, text.match(/\d+/)[0]);
    },
  });
  const zones = createZoneFeed(catalogue, pageSize);
  const zonesEndpoint = {
    method: "get",
    path: "/zones",
    access: "public",
    query: Joi.object({ format: Joi.number().required(), since: Joi.string().isoDate().allow("") }),
    handle: (_services, { query }) => zones.page(query.since),
  };
  const squareEndpoint = {
    method: "post",
    path: "/zones/square",
    access: "public",
    body: sync.square.body,
    handle: (_services, { body }) => zones.square(body.square),
  };

  async function route({ method, path, body, token }) {
    const [pathname, search] = path.split("?");
    for (const endpoint of [zonesEndpoint, squareEndpoint, ...driverEndpoints]) {
      if (endpoint.method !== method.toLowerCase()) continue;
      const found = new URLPattern({ pathname: endpoint.path }).exec({ pathname });
      if (!found) continue;
      const { status, answer } = await runController(deps, endpoint, {
        user: await authorize(deps, endpoint.access, token),
        token,
        callerAddress: () => "stand-in",
        params: { ...found.pathname.groups },
        query: Object.fromEntries(new URLSearchParams(search)),
        body: overTheWire(body),
      });
      return { status, body: overTheWire(answer) ?? null };
    }
    throw new Refusal("not_found", "There is nothing at this address.");
  }

  function answer(call) {
    return route(call).catch((error) => {
      if (!(error instanceof Refusal)) throw error;
      return { status: error.status, body: error.body };
    });
  }

  const standIn = {
    /** No call arrives. */
    offline: false,
    /** Calls arrive and take effect, but no answer comes back. */
    losesAnswers: false,
    delayMs: 0,
    mailIsDown: false,
    /** Every call that arrived by `send`. */
    calls: [],
    zones,

    async send(call) {
      if (standIn.delayMs) await new Promise((resolve) => setTimeout(resolve, standIn.delayMs));
      if (standIn.offline) throw new TypeError("Network request failed");
      standIn.calls.push(call);
      const reply = await answer(call);
      if (standIn.losesAnswers) throw new TypeError("Network request failed");
      return reply;
    },

    /** A call from another phone, whose connection is always good. */
    answer,
    /** Empties tables, as restoring an older backup would. */
    async lose(...tables) {
      for (const table of tables) await deps.db.deleteFrom(table).execute();
    },
    codeFor: (email) => codes.get(email),
    setPlan: (email, status) => setPlan(deps, email, status),
    /** Resolves with `{token, user}`, skipping the mailed code. */
    issueToken: (email) => deps.accounts.issueToken(email),
  };
  return standIn;
}
