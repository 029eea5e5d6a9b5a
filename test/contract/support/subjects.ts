import { randomUUID } from "node:crypto";
import { afterAll, beforeAll, describe } from "vitest";
import { clientOf, openServer, withVerbs } from "../../../api/test/support/server.ts";
import { setPlan } from "../../../dev/server/logins.ts";
import { createStandIn } from "../../stand-in/index.ts";
import { onBothDatabases } from "../../support/databases.ts";

const NOTHING = { zones: [], rules: [], operators: [], privateCarParks: [] };

async function realServer(engine) {
  const { url, mail, deps, close } = await openServer(engine);
  const apply = (order) =>
    deps.catalogueWriter.applyImport({ origin: "catalogue", actor: "test", ...order });
  return {
    as: (token) => clientOf(url, token),
    codeFor: mail.codeFor,
    setPlan: (email, status) => setPlan(deps, email, status),
    zones: {
      save: (some) => apply({ catalogue: { ...NOTHING, ...some }, removeMissing: false }),
      async remove(ids) {
        const unwanted = Object.values(ids).flat();
        const records = Object.values(await deps.catalogueReader.whole()).flat();
        const retain = records.map(({ id }) => id).filter((id) => !unwanted.includes(id));
        await apply({ catalogue: NOTHING, retain });
      },
    },
    close,
  };
}

function standIn() {
  const api = createStandIn();
  return {
    ...api,
    as: (token) => withVerbs((method, path, body) => api.send({ method, path, body, token })),
  };
}

/** Runs one suite against the stand-in, and against the server on each database. */
export function contract(title, suite) {
  function against(open) {
    const api = {
      async signIn(email = `${randomUUID()}@example.com`) {
        await api.as().post("/auth/code", { email });
        const code = await api.codeFor(email);
        const { body } = await api.as().post("/auth/verify", { email, code });
        return { ...api.as(body.token), ...body, email };
      },
    };
    beforeAll(async () => void Object.assign(api, await open()));
    afterAll(() => api.close?.());
    suite(api);
  }
  describe(`${title} on the stand-in`, () => against(standIn));
  onBothDatabases(title, (engine) => against(() => realServer(engine)));
}

export const refusal = (status, code) => ({ status, body: { code } });
