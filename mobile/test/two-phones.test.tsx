import { screen } from "@testing-library/react-native";
import { EXAMPLE_SPOTS } from "../../dev/examples";
import { arrive, expectShown, parkFromMap, remindersDue, tuesday, wakeUp } from "./support/parking";
import { letTimePass, press } from "./support/phone";
import { addVehicle, EMAIL, launchSignedIn, typeInto } from "./support/signed-in";

test("one phone changes a car's fuel while another renames it, and both changes stand", async () => {
  const { elsewhere, user } = await launchSignedIn({ vehicles: [{}] });
  await press("Vehicles", "tab");
  await press("Edit Family car");
  await elsewhere("PATCH", `/vehicles/${user.activeVehicleId}`, { fuel: "electric" });
  await wakeUp();
  await typeInto("Name", "Estate");
  await press("Save");
  await letTimePass(100);
  expect(await elsewhere("GET", "/vehicles")).toMatchObject([{ name: "Estate", fuel: "electric" }]);
});

test("opening a tab takes in the other phone's changes", async () => {
  const { elsewhere, user } = await launchSignedIn({ vehicles: [{}] });
  await elsewhere("PATCH", `/vehicles/${user.activeVehicleId}`, { name: "Estate" });
  await press("Vehicles", "tab");
  await expectShown("Rules are shown for Estate.");
  expect(screen.queryByText(/Your active vehicle/)).toBeNull();
});

test("a first car added offline gives way to the other phone's, and the driver is told", async () => {
  const { api, elsewhere } = await launchSignedIn();
  api.offline = true;
  await addVehicle("Runabout");
  const { id } = await elsewhere("POST", "/vehicles", { name: "Work van", fuel: "diesel" });
  api.offline = false;
  await letTimePass(30_000);
  await expectShown("Your active vehicle is now Work van", "Runabout");

  await elsewhere("DELETE", `/vehicles/${id}`);
  await wakeUp();
  await expectShown("You no longer have an active vehicle");
  await press("Set as active: Runabout");
  expect(screen.queryByText("You no longer have an active vehicle")).toBeNull();
});

test("a session ended on the other phone stops reminding within a minute", async () => {
  const { elsewhere } = await arrive();
  await parkFromMap();
  const [{ id }] = await elsewhere("GET", "/sessions");
  await elsewhere("PATCH", `/sessions/${id}`, { state: "ended" });
  expect(remindersDue()).toHaveLength(1);
  await letTimePass(60_000);
  expect(remindersDue()).toEqual([]);
});

test("parking offline is over once the other phone has parked and left since", async () => {
  const { api, elsewhere, restart } = await arrive({ time: "10:00" });
  api.offline = true;
  await parkFromMap();
  const start = { ...EXAMPLE_SPOTS.electricExempt, createdAt: tuesday("11:00") };
  const { id } = await elsewhere("POST", "/sessions", start);
  await elsewhere("PATCH", `/sessions/${id}`, { state: "ended" });

  api.offline = false;
  await restart({ at: tuesday("11:30") });
  expect(await elsewhere("GET", "/sessions")).toMatchObject([
    { state: "ended" },
    { state: "ended" },
  ]);
  expect(remindersDue()).toEqual([]);
});

test.each([
  ["active", [{ state: "active" }]],
  ["expired", []],
])(
  "a session that a restored server lacks keeps reminding, with the plan %s",
  async (plan, sent) => {
    const { api, elsewhere } = await arrive();
    await parkFromMap();
    await api.lose("sessions", "takenIds");
    await api.setPlan(EMAIL, plan);
    await wakeUp();
    await wakeUp();
    expect(remindersDue()).toEqual([tuesday("15:00")]);
    expect(await elsewhere("GET", "/sessions")).toMatchObject(sent);
    expect(api.calls.filter(({ method }) => method === "POST")).toHaveLength(2);
  },
);
