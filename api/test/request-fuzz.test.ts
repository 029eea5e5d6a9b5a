import { randomUUID } from "node:crypto";
import { ruleContent } from "@kvarter/core";
import { pino } from "pino";
import { expect, test } from "vitest";
import { EXAMPLE_CATALOGUE } from "../../dev/examples.ts";
import { onBothDatabases } from "../../test/support/databases.ts";
import { generateCatalogue } from "../../test/support/generated-catalogue.ts";
import { mapFileOf } from "../../test/support/map-file.ts";
import { samplesBySource } from "../../test/support/publisher-files.ts";
import { endpoints } from "../src/routers/endpoints.ts";
import { createFuzzer } from "./support/request-fuzzer.ts";
import { serverForSuite } from "./support/server.ts";

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const ROUNDS = Number(process.env.FUZZ_ROUNDS ?? 30);

const FULL_RULE = ruleContent({
  maxMinutes: 120,
  pricePerHourDkk: 10,
  freeMinutes: 30,
  priceSteps: [{ afterMinutes: 60, pricePerHourDkk: 20 }],
  dailyMaxDkk: 100,
  exemptFuels: ["electric"],
  note: "A note",
});

const SAMPLES = samplesBySource();
const MAPPING = { municipality: "Vejle", nameProperty: "sted", signTextProperty: "limit" };

function fileFor(source) {
  if (source === "catalogue") return EXAMPLE_CATALOGUE;
  return { type: "FeatureCollection", features: SAMPLES[source] ?? SAMPLES.vejle };
}

const inAddress = (value) =>
  encodeURIComponent(typeof value === "string" ? value.toWellFormed() : JSON.stringify(value));

function addressOf({ path }, { params, query }) {
  const pairs = Object.entries(query ?? {}).flatMap(([key, values]) =>
    [values ?? []].flat().map((value) => `${inAddress(key)}=${inAddress(value)}`),
  );
  return `${path.replace(/:(\w+)/g, (_, name) => inAddress(params?.[name]))}?${pairs.join("&")}`;
}

/** Gives the body back only if it holds just what OpenAPI promises. */
function asDescribed(answer, body) {
  const { issues, value } = answer["~standard"].validate(body);
  return issues?.map(({ message }) => message) ?? value;
}

onBothDatabases("fuzzed requests", (engine) => {
  const faults = [];
  const log = pino({ level: "error" }, { write: (line) => faults.push(line) });
  const server = serverForSuite(engine, { env: { KVARTER_MAP_FILE: mapFileOf() }, parts: { log } });
  const { chance, pick, plausible, spoil } = createFuzzer(SEED);

  /** What is known of the server: a signed-in editor, and its lists. Any write outdates it. */
  const known = new Map();
  const recall = (name, find) => known.get(name) ?? known.set(name, find(name)).get(name);

  /** Values that name what exists now, so that a request gets past the first refusals. */
  async function hintsFor(client, { path }, round) {
    async function oneOf(list) {
      const { body } = await recall(list, client.get);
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
      lat: [55.4],
      lng: [10.39],
      z: [14],
      x: [8664],
      y: [5150],
      updatedAt: [target.updatedAt],
      email: [email],
      code: [server.mail.mails.find(({ to }) => to === email)?.code ?? "123456"],
      receipt: [`local-receipt:${randomUUID()}`],
      operatorId: [zone.operatorId],
      zoneIds: [[zone.id]],
      mapping: [MAPPING, spoil(MAPPING)].map((mapping) => JSON.stringify(mapping)),
      from: [zone.rules],
      rules: [zone.rules, [FULL_RULE]],
    };
  }

  function requestFor(endpoint, hints, isSpoilt) {
    const request = {};
    for (const part of ["params", "query", "body"]) {
      if (endpoint[part]) request[part] = plausible(endpoint[part], hints);
    }
    if (endpoint.upload) request.body = fileFor(request.params?.source);
    const part = "body" in request && chance(0.6) ? "body" : pick(Object.keys(request));
    if (isSpoilt) request[part] = spoil(request[part]);
    if (endpoint.upload) request.body = Buffer.from(JSON.stringify(request.body) ?? "");
    return request;
  }

  /** Returns whether the request got through to the end of its controller. */
  async function attempt(endpoint, round, isSpoilt) {
    const client = await recall("editor", () => server.staff());
    const request = requestFor(endpoint, await hintsFor(client, endpoint, round), isSpoilt);
    const address = addressOf(endpoint, request);
    const { status, body } = await client[endpoint.method](address, request.body);
    if (endpoint.method !== "get" && status < 300) known.clear();

    const sent = `${endpoint.method} ${address} ${endpoint.upload ? request.body : JSON.stringify(request.body)}`;
    expect(faults, sent).toEqual([]);
    // A spoilt address may lead to another route.
    if (status < 300 && endpoint.answer && !isSpoilt)
      expect(asDescribed(endpoint.answer, body), sent).toEqual(body);
    if (status < 300 || body?.code === "publisher_failed") return true;
    expect([status < 500, body], sent).toMatchObject([true, { message: expect.any(String) }]);
    return false;
  }

  test(
    "reach every controller, are answered as described, and give no crash, hang or 500",
    { timeout: ROUNDS * 15_000 },
    async () => {
      expect(new URL(server.deps.settings.copenhagenWfsUrl).hostname).toBe("127.0.0.1");
      const town = generateCatalogue({ kerbs: ROUNDS, large: 0 }).catalogue;
      for (const [origin, catalogue] of Object.entries({ examples: EXAMPLE_CATALOGUE, town })) {
        await server.deps.catalogueWriter.applyImport({ origin, actor: "test", catalogue });
      }
      const unreached = new Set(endpoints);

      for (let round = 1; round <= ROUNDS; round++) {
        for (const endpoint of endpoints) {
          const isReached = !unreached.has(endpoint);
          // Each of these opens the database in another thread, which is slow.
          if (isReached && round % 5 && /imports|exports/.test(endpoint.path)) continue;
          if (await attempt(endpoint, round, isReached && chance(0.8))) unreached.delete(endpoint);
        }
      }
      expect([...unreached].map(({ method, path }) => `${method} ${path}`)).toEqual([]);
    },
  );
});
