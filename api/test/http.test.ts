import { once } from "node:events";
import { mkdirSync, writeFileSync } from "node:fs";
import { request } from "node:http";
import path from "node:path";
import { gzipSync } from "node:zlib";
import { pino } from "pino";
import { describe, expect, test } from "vitest";
import { scratchFolder } from "../../test/support/databases.ts";
import { endpoints } from "../src/routers/endpoints.ts";
import { clientOf, serverForSuite, serverForTest } from "./support/server.ts";

function builtSite(name) {
  const root = path.join(scratchFolder(), ".installed", name);
  mkdirSync(path.join(root, "assets"), { recursive: true });
  for (const file of ["index.html", "assets/main-1a2b.js", ".built-from"]) {
    writeFileSync(path.join(root, file), `${name} ${file}`);
  }
  return root;
}

const server = serverForSuite("SQLite", {
  env: { KVARTER_MAP_STYLE_URL: "https://maps.example.com/styles/dark.json" },
  sites: { app: builtSite("app"), console: builtSite("console") },
});

/** Announces a body of this length and never sends it. */
async function statusBeforeBody({ method, path }, token, length = 100) {
  const headers = { "Content-Length": length, "Content-Type": "application/json" };
  if (token) headers.Authorization = `Bearer ${token}`;
  const sending = request(server.url + path.replace(/:\w+/g, "1"), {
    method,
    headers,
    agent: false,
  });
  sending.flushHeaders();
  const [{ statusCode }] = await once(sending, "response");
  sending.destroy();
  return statusCode;
}

describe("before any body is read", () => {
  async function expectFromAll(chosen, status, token, length) {
    expect(chosen).not.toEqual([]);
    for (const endpoint of chosen) {
      expect(await statusBeforeBody(endpoint, token, length), endpoint.path).toBe(status);
    }
  }

  test("a caller with no token, or a wrong one, is refused", async () => {
    const guarded = endpoints.filter(({ access }) => access !== "public");
    await expectFromAll(guarded, 401);
    await expectFromAll(guarded, 401, "made-up");
  });

  test("a driver is refused on every route under /staff", async () => {
    const { token } = await server.driver({ plan: "active" });
    await expectFromAll(
      endpoints.filter(({ path }) => path.startsWith("/staff")),
      403,
      token,
    );
  });

  test("a body past its limit is refused", async () => {
    const { token } = await server.staff();
    const withBody = endpoints.filter(({ body, upload }) => body || upload);
    await expectFromAll(withBody, 413, token, 50 * 1024 * 1024 + 1);
  });
});

describe("a request that cannot be read", () => {
  const JSON_TYPE = { "Content-Type": "application/json" };
  test.each([
    ["The body is not valid JSON.", JSON_TYPE, '{"email": '],
    ["Send a JSON body", {}, "email=driver@example.com"],
    ["is nested too deeply", JSON_TYPE, "[".repeat(8000) + "]".repeat(8000)],
    ["email holds a character that is not text", JSON_TYPE, '{"email": "\\u0000"}'],
    ["larger than 16 KB", { ...JSON_TYPE, "Content-Encoding": "gzip" }, gzipSync(" ".repeat(1e6))],
  ])("is told: %s", async (message, headers, body) => {
    const reply = await clientOf(server.url, null, headers).post("/auth/code", Buffer.from(body));
    expect(reply.body.message).toContain(message);
  });

  test("is refused for a broken escape in its address", async () => {
    expect(await server.anyone.get("/vehicles/%E0%A4%A")).toMatchObject({
      status: 400,
      body: { code: "invalid" },
    });
  });
});

describe("the sites", () => {
  test.each([
    ["/", "app index.html", "no-cache"],
    ["/assets/main-1a2b.js", "app assets/main-1a2b.js", "immutable"],
    ["/console", "console index.html", "no-cache"],
    ["/console/zones/osm:way.12", "console index.html", "no-cache"],
    ["/console/assets/main-1a2b.js", "console assets/main-1a2b.js", "immutable"],
  ])("answer %s with %s, %s", async (address, content, caching) => {
    const { body, headers } = await server.anyone.get(address);
    expect(body).toBe(content);
    expect(headers["cache-control"]).toContain(caching);
  });

  test.each(["/nowhere", "/consoles", "/console/assets/gone.js", "/.built-from"])(
    "have nothing at %s",
    async (address) => {
      expect(await server.anyone.get(address)).toMatchObject({
        status: 404,
        body: { code: "not_found" },
      });
    },
  );

  test("may reach only this server and the map style's, also over plain http", async () => {
    const { headers } = await server.anyone.get("/");
    expect(headers["content-security-policy"].split(";")).toContain(
      "connect-src 'self' https://maps.example.com",
    );
    expect(headers["content-security-policy"]).not.toContain("upgrade-insecure-requests");
    expect(headers).not.toHaveProperty("strict-transport-security");
  });
});

test.each([
  ["/health", undefined, "no-store"],
  ["/map/layers/coast", "gzip", "public, max-age=86400"],
])("%s comes with the encoding %s and the caching %s", async (address, encoding, caching) => {
  const { headers } = await clientOf(server.url, null, { "Accept-Encoding": "gzip" }).get(address);
  expect(headers["content-encoding"]).toBe(encoding);
  expect(headers["cache-control"]).toBe(caching);
  expect(headers["x-content-type-options"]).toBe("nosniff");
});

test("OpenAPI describes every endpoint from its schemas", async () => {
  const { paths } = (await server.anyone.get("/openapi.json")).body;
  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(endpoints.length);
  const { parameters, requestBody, security } = paths["/vehicles/{id}"].put;
  expect(parameters).toMatchObject([{ name: "id", in: "path", required: true }]);
  expect(security).toEqual([{ token: [] }]);
  expect(requestBody.content["application/json"].schema).toMatchObject({
    required: ["fuel", "name"],
    properties: { size: { enum: ["car", "van", "motorcycle"] } },
  });
});

test("OpenAPI gives the fields that core checks, and every staff route's answer", async () => {
  const { paths } = (await server.anyone.get("/openapi.json")).body;
  const { schema } = paths["/staff/zones/{id}"].put.requestBody.content["application/json"];
  expect(schema.required).toEqual(["name", "kind", "operatorId", "polygon", "updatedAt"]);
  expect(schema.properties).toMatchObject({
    name: { maxLength: 200 },
    polygon: { required: ["type", "coordinates"] },
    rules: { items: { required: ["days", "start", "end"] } },
  });
  const answersJson = endpoints.filter(({ path }) => /^\/staff\/(?!exports)/.test(path));
  expect(answersJson.filter(({ answer }) => !answer)).toEqual([]);
});

test("without its database the server is alive but not ready, and keeps the cause to itself", async () => {
  const lines = [];
  const log = pino({}, { write: (line) => lines.push(JSON.parse(line)) });
  const { anyone, deps } = await serverForTest("SQLite", { parts: { log } });
  expect((await anyone.get("/ready")).status).toBe(200);

  await deps.db.destroy();
  expect((await anyone.get("/health")).status).toBe(200);
  expect((await anyone.get("/ready")).status).toBe(503);
  const { status, body } = await anyone.post("/auth/code", { email: "driver@example.com" });
  expect([status, body]).toEqual([
    500,
    { code: "internal", message: "Something went wrong on our side." },
  ]);
  expect(lines.find(({ msg }) => msg === "request failed").at.join()).toContain("kysely");
});
