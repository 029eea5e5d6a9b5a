// The fixture is a database as the first release wrote it. Never remake it: add a migration.
import { copyFileSync } from "node:fs";
import path from "node:path";
import { expect, test } from "vitest";
import { scratchFolder } from "../../../test/support/databases.ts";
import { bodyOf, openCatalogue, syncingPhone, zone } from "../support/catalogue.ts";

test("a database of the first format opens with its accounts, catalogue and history", async () => {
  const home = scratchFolder();
  copyFileSync(
    new URL("../fixtures/format-1.sqlite", import.meta.url),
    path.join(home, "kvarter.db"),
  );
  const { server, read, undo, publish } = await openCatalogue("SQLite", {
    env: { KVARTER_HOME: home },
    parts: { now: () => Date.parse("2027-01-12T10:00:00Z") },
  });

  const driver = await server.driver({ email: "driver@example.com" });
  const [vehicle] = await bodyOf(driver.get("/vehicles"));
  expect(vehicle).toMatchObject({ id: driver.user.activeVehicleId, name: "Family car" });
  expect(await bodyOf(driver.get("/sessions"))).toMatchObject([
    { vehicleId: vehicle.id, zoneId: "harbour", state: "active" },
  ]);

  const { rows } = await read("changes");
  expect(rows.map((change) => change.action)).toEqual(["delete", "edit", "import"]);
  await bodyOf(undo({ changeId: rows[0].id }));
  await publish([zone("harbour", { name: "Harbour" })], { removeMissing: false });

  const phone = syncingPhone();
  await phone.sync(server.anyone);
  expect([...phone.zones.values()]).toMatchObject([
    { id: "market", rules: [{ pricePerHourDkk: 20 }] },
    { name: "Harbour", rules: [{ pricePerHourDkk: 25 }] },
  ]);
  expect([...phone.privateCarParks.keys()]).toEqual(["garage"]);
});
