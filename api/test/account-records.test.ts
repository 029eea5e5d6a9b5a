import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { EXAMPLE_CATALOGUE } from "../../dev/examples.ts";
import { onBothDatabases } from "../../test/support/databases.ts";
import { keyedDigest } from "../src/services/accounts.ts";
import { everyRow, times } from "./support/probes.ts";
import { serverForSuite } from "./support/server.ts";

const SPOT = { lat: 55.68, lng: 12.57 };

onBothDatabases("a user's rows", (engine) => {
  const server = serverForSuite(engine);

  async function tablesAbout({ id, email }) {
    const traces = [id, email, keyedDigest(server.deps.settings, email)];
    return Object.entries(await everyRow(server.deps.db))
      .filter(([, rows]) => traces.some((trace) => JSON.stringify(rows).includes(trace)))
      .map(([table]) => table)
      .sort();
  }

  async function busyUser(email) {
    const user = await server.staff(email);
    await user.post("/auth/code", { email });
    await user.post("/account/receipt", { receipt: `local-receipt:${randomUUID()}` });
    const { body } = await user.post("/vehicles", { name: "Car", fuel: "gas" });
    await user.post("/sessions", { ...SPOT, vehicleId: body.id });
    return user;
  }

  test("all go with the account, and nobody else's do", async () => {
    const [leaver, stayer] = [
      await busyUser("leaver@example.com"),
      await busyUser("stayer@example.com"),
    ];
    const edit = { origin: "catalogue", actor: leaver.user.email, catalogue: EXAMPLE_CATALOGUE };
    await server.deps.catalogueWriter.applyImport(edit);
    const personal =
      "purchases rateCounts sessions signInCodes staff takenIds tokens users vehicles".split(" ");
    expect(await tablesAbout(leaver.user)).toEqual(["changes", ...personal]);

    await leaver.delete("/account");
    expect(await tablesAbout(leaver.user)).toEqual([]);
    expect(await tablesAbout(stayer.user)).toEqual(personal);
  });

  test("cannot be added by writes that race the deletion", async () => {
    const driver = await server.driver();
    const replies = await times(20, (index) =>
      index === 5 ? driver.delete("/account") : driver.post("/sessions", SPOT),
    );
    for (const { status } of replies) expect([201, 204, 401]).toContain(status);
    expect(await tablesAbout(driver.user)).toEqual([]);
  });

  test("hold one open session, by the database's own rule", async () => {
    const driver = await server.driver();
    await times(2, () => driver.post("/sessions", SPOT));
    const reopen = server.deps.db.updateTable("sessions").set({ ended: 0 });
    await expect(reopen.execute()).rejects.toThrow(/unique/i);
  });
});
