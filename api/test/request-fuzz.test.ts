import { randomUUID } from "node:crypto";
import { ruleContent } from "@kvarter/core";
import { pino } from "pino";
import { expect, test } from "vitest";
import { EXAMPLE_CATALOGUE } from "../../dev/examples.ts";
import { onBothDatabases } from "../../test/support/databases.ts";
import { endpoints } from "../src/routers/endpoints.ts";
import { createFuzzer } from "./support/request-fuzzer.ts";
import { serverForSuite } from "./support/server.ts";

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const ROUNDS = Number(process.env.FUZZ_ROUNDS ?? 40);

const FULL_RULE = ruleContent({
  maxMinutes: 120,
  pricePerHourDkk: 10,
  freeMinutes: 30,
  priceSteps: [{ afterMinutes: 60, pricePerHourDkk: 20 }],
  dailyMaxDkk: 100,
  exemptFuels: ["electric"],
  note: "A note",
});

const FILES = [
  EXAMPLE_CATALOGUE,
  {
    type: "FeatureCollection",
    features: EXAMPLE_CATALOGUE.zones.map(({ polygon, ...properties }) => ({
      type: "Feature",
      geometry: polygon,
      properties,
    })),
  },
];

const inAddress = (value) =>
  encodeURIComponent(typeof value === "string" ? value.toWellFormed() : JSON.stringify(value));

function addressOf({ path }, { params, query }) {
  const pairs = Object.entries(query ?? {}).flatMap(([key, values]) =>
    [values ?? []].flat().map((value) => `${inAddress(key)}=${inAddress(value)}`),
  );
  return `${path.replace(/:(\w+)/g, (_, name) => inAddress(params?.[name]))}?${pairs.join("&")}`;
}

onBothDatabases("fuzzed requests", (engine) => {
  const faults = [];
  const log = pino({ level: "error" }, { write: (line) => faults.push(line) });
  const server = serverForSuite(engine, { parts: { log } });
  const { chance, pick, plausible, spoil } = createFuzzer(SEED);

  /** Values that name what exists now, so that a request gets past the first refusals. */
  async function hintsFor(client, { path }, round) {
    async function oneOf(list) {
      const { body } = await client.get(list);
      return pick([body.rows ?? body].flat()) ?? {};
    }
    const zone = await oneOf("/staff/zones");
    const target = path.includes(":id") ? await oneOf(path.split("/:id")[0]) : { id: randomUUID() };
    const email = `round-${round}@example.com`;
    return {
      any: [
        "text",
        "a1",
        "12.4,55.5,12.7,55.8",
        "2027-01-12T13:05:00+01:00",
        randomUUID(),
        1,
        55.6,
        true,
      ],
      id: [target.id],
      updatedAt: [target.updatedAt],
      email: [email],
      code: [server.mail.mails.find(({ to }) => to === email)?.code ?? "123456"],
      receipt: [`local-receipt:${randomUUID()}`],
      operatorId: [zone.operatorId],
      zoneIds: [[zone.id]],
      from: [zone.rules],
      rules: [zone.rules, [FULL_RULE]],
    };
  }

  function requestFor(endpoint, hints) {
    const request = {};
    for (const part of ["params", "query", "body"]) {
      if (endpoint[part]) request[part] = plausible(endpoint[part], hints);
    }
    if (endpoint.upload) request.body = pick(FILES);
    const part = "body" in request && chance(0.6) ? "body" : pick(Object.keys(request));
    if (chance(0.7)) request[part] = spoil(request[part]);
    if (endpoint.upload) request.body = Buffer.from(JSON.stringify(request.body) ?? "");
    return request;
  }

  test("reach every controller, and give no crash, hang or 500", async () => {
    expect(new URL(server.cradle.settings.copenhagenWfsUrl).hostname).toBe("127.0.0.1");
    const takesInput = ({ params, query, body, upload }) => params || query || body || upload;
    const neverAccepted = new Set(endpoints);

    for (let round = 1; round <= ROUNDS; round++) {
      const examples = { origin: "examples", actor: "test", catalogue: EXAMPLE_CATALOGUE };
      await server.cradle.catalogueWriter.applyImport(examples);
      // The last round also reads back whatever the others stored.
      for (const endpoint of round < ROUNDS ? endpoints.filter(takesInput) : endpoints) {
        const client = await server.staff();
        const request = requestFor(endpoint, await hintsFor(client, endpoint, round));
        const address = addressOf(endpoint, request);
        const { status, body } = await client[endpoint.method](address, request.body);

        const sent = `${endpoint.method} ${address} ${endpoint.upload ? request.body : JSON.stringify(request.body)}`;
        expect(faults, sent).toEqual([]);
        if (status < 300 || body?.code === "publisher_failed") neverAccepted.delete(endpoint);
        else
          expect([status < 500, body], sent).toMatchObject([true, { message: expect.any(String) }]);
      }
    }
    expect([...neverAccepted].map(({ method, path }) => `${method} ${path}`)).toEqual([]);
  });
});
