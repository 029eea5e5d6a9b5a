import { expect, test } from "vitest";
import { onBothDatabases, scratchFile } from "../../../test/support/databases.ts";
import { restoreBackup } from "../../src/db/backup.ts";
import { bodyOf, openCatalogue, syncingPhone } from "../support/catalogue.ts";
import { FIRST_RELEASE, firstReleaseDatabase } from "../support/first-release.ts";
import { clientOf } from "../support/server.ts";

const parts = { now: FIRST_RELEASE.now };

async function expectWhole({ server, read, undo }) {
  const driver = await server.driver({ email: "driver@example.com" });
  expect(driver.user.planStatus).toBe("active");
  expect(await bodyOf(driver.get("/vehicles"))).toMatchObject([
    { id: driver.user.activeVehicleId, name: "Family car", plate: "AB12345" },
    { name: "Van", fuel: "electric" },
  ]);
  expect(await bodyOf(driver.get("/sessions"))).toMatchObject([
    { zoneId: "cph-5", state: "active", moveBy: "2027-01-04T12:30:00.000Z" },
    { zoneId: "cph-1", state: "ended" },
  ]);

  const phone = syncingPhone();
  await phone.sync(server.anyone);
  expect([phone.zones.size, phone.privateCarParks.size]).toEqual([16, 5]);
  expect(phone.zones.get("cph-3").rules.map((rule) => rule.pricePerHourDkk)).toContain(31);
  expect(phone.zones.get("cph-4").name).toBe("Gul zone syd");
  expect((await bodyOf(server.anyone.get("/map/layers/parks"))).features).toHaveLength(1);

  const deletion = (await read("changes")).rows.find(({ action }) => action === "delete");
  await bodyOf(undo({ changeId: deletion.id }));
  expect((await read("zones/cph-6")).name).toBe("Grøn zone");
}

onBothDatabases("the first release's", (engine) => {
  test("database opens whole, and everyone stays signed in", async () => {
    const setup = await openCatalogue(engine, {
      database: await firstReleaseDatabase(engine),
      parts,
    });
    await expectWhole(setup);
    for (const token of Object.values(FIRST_RELEASE.tokens)) {
      await bodyOf(clientOf(setup.server.url, token).get("/account"));
    }
  });

  test("backup restores whole", async () => {
    const setup = await openCatalogue(engine, { parts });
    await restoreBackup(setup.server.deps.db, FIRST_RELEASE.backup, scratchFile());
    await expectWhole(await openCatalogue(engine, { database: setup.server.env, parts }));
  });
});
