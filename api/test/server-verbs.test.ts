import { once } from "node:events";
import { request } from "node:http";
import { expect, test, vi } from "vitest";
import { unusedDatabase, onBothDatabases, scratchFolder } from "../../test/support/databases.ts";
import { kvarter, serverProcess } from "./support/cli.ts";
import { clientOf, serverForSuite, serverForTest } from "./support/server.ts";

const PRODUCTION = {
  NODE_ENV: "production",
  KVARTER_MAIL_FROM: "codes@example.com",
  KVARTER_SECRET: "0123456789abcdef0123456789abcdef",
  KVARTER_PROXY_HOPS: "1",
};

onBothDatabases("the server's verbs", (engine) => {
  const server = serverForSuite(engine);

  test("staff are added, listed and removed, and a running server follows at once", async () => {
    const staff = (...args) => kvarter(server.env, ["staff", ...args]);
    const editor = await server.driver({ email: "editor@example.com" });
    expect((await staff("add", "Editor@Example.com")).stdout).toBe(
      "editor@example.com is now staff.",
    );
    expect((await editor.get("/staff/me")).status).toBe(200);
    expect((await staff("list")).stdout).toBe("editor@example.com");

    await staff("remove", "editor@example.com");
    expect((await editor.get("/staff/me")).status).toBe(403);
    expect((await staff("remove", "editor@example.com")).exitCode).toBe(1);
    expect((await staff("add", "editor")).stderr).toContain("not an e-mail address");
  });

  test("told to stop, serve finishes the request under way and exits cleanly", async () => {
    const { url, child } = await serverProcess(server.env);
    const driver = await server.driver();
    const headers = {
      Authorization: `Bearer ${driver.token}`,
      "Content-Type": "application/json",
      Expect: "100-continue",
    };
    const underWay = request(`${url}/sessions`, { method: "POST", headers });
    await once(underWay, "continue");

    process.kill(child.pid, "SIGTERM");
    await vi.waitFor(() => expect(fetch(`${url}/health`)).rejects.toThrow(), 60_000);
    const [response] = await once(underWay.end('{"lat": 55, "lng": 12}'), "response");
    expect(response.resume().statusCode).toBe(201);
    const stdout = expect.stringContaining(`${url}/console`);
    expect(await child).toMatchObject({ exitCode: 0, stdout });
    expect((await driver.get("/sessions")).body).toHaveLength(1);
  });

  test("production takes no local receipt, and logs nothing about the driver", async () => {
    const { url, child } = await serverProcess({
      ...server.env,
      ...PRODUCTION,
      LOG_LEVEL: "trace",
      COPENHAGEN_WFS_URL: server.env.COPENHAGEN_WFS_URL.replace("http:", "https:"),
    });
    const calling = (token) => clientOf(url, token, { "X-Forwarded-For": "192.0.2.7" });
    const email = "private@example.com";
    await calling().post("/auth/code", { email });
    const code = await server.mail.codeFor(email);
    const { token, user } = (await calling().post("/auth/verify", { email, code })).body;
    const driver = calling(token);
    await driver.post("/sessions", { lat: 55.675912, lng: 12.569123 });
    await driver.post("/sessions", Buffer.from('{"lat": 55.675912,'));
    await calling().post("/zones/square", { format: 2, square: "390/3095" });
    await driver.get(`/nowhere/${email}?token=${token}`);
    const receipt = `local-receipt:${user.id}`;
    expect((await driver.post("/account/receipt", { receipt })).status).toBe(400);

    process.kill(child.pid, "SIGTERM");
    const { stdout, stderr } = await child;
    expect(stdout + stderr).toContain('"route":"/sessions","status":201');
    for (const secret of [email, token, user.id, "55.6759", "12.5691", "390/3095", "192.0.2.7"]) {
      expect(stdout + stderr).not.toContain(secret);
    }
    expect(stdout + stderr).not.toMatch(new RegExp(`\\b${code}\\b`));
  });
});

test("production without its settings does not start, and names them", async () => {
  const { exitCode, stderr } = await kvarter(
    { ...(await unusedDatabase()), NODE_ENV: "production" },
    ["serve"],
  );
  expect(exitCode).toBe(1);
  expect(stderr.match(/\w+ is missing/g)).toHaveLength(4);
});

test("a port in use and a site that is not built are each said plainly", async () => {
  const sites = { app: scratchFolder(), console: scratchFolder() };
  const { url, env, anyone } = await serverForTest("SQLite", { sites });
  expect((await anyone.get("/")).body).toContain("the app is not built");
  const { port } = new URL(url);
  expect((await kvarter({ ...env, PORT: port }, ["serve"])).stderr).toContain(
    `Port ${port} is in use`,
  );
});
