import { expect, onTestFinished, test } from "vitest";
import { startMailCatcher } from "../../dev/server/mail-catcher.ts";
import { unusedDatabase, onPostgres } from "../../test/support/databases.ts";
import { otherThan, times } from "./support/probes.ts";
import { serverProcess } from "./support/cli.ts";
import { clientOf } from "./support/server.ts";

onPostgres("two server processes", (engine) => {
  test("migrate together, and share codes, tries, limits, sessions and tokens", async () => {
    const mail = await startMailCatcher();
    onTestFinished(mail.close);
    const env = { ...(await unusedDatabase(engine)), SMTP_URL: mail.smtpUrl };
    const servers = await times(2, () => serverProcess(env));
    const either = (index, token) => clientOf(servers[index % 2].url, token);
    const email = "driver@example.com";
    const ask = (index) => either(index).post("/auth/code", { email });
    const verify = (index, code) => either(index).post("/auth/verify", { email, code });

    await ask(0);
    const { token } = (await verify(1, await mail.codeFor(email))).body;

    const spot = { lat: 55.68, lng: 12.57 };
    await times(20, (index) => either(index, token).post("/sessions", spot));
    const states = (await either(0, token).get("/sessions")).body.map(({ state }) => state);
    expect(states).toEqual(["active", ...Array(19).fill("ended")]);

    await either(1, token).post("/auth/sign-out");
    expect((await either(0, token).get("/account")).status).toBe(401);

    await ask(1);
    const code = await mail.codeFor(email);
    const guesses = await times(20, (index) => verify(index, otherThan(code)));
    expect(guesses.filter(({ body }) => body.code === "wrong_code")).toHaveLength(4);
    expect((await verify(0, code)).body.code).toBe("code_spent");

    const asked = await times(20, ask);
    expect(asked.filter(({ status }) => status === 204)).toHaveLength(9);
  });
});
