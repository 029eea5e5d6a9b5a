import { boundsAround, movedBy, ruleContent, rulesOwnedBy } from "@kvarter/core";
import { screen } from "@testing-library/react-native";
import { EXAMPLE_CATALOGUE, EXAMPLE_SPOTS } from "../../dev/examples";
import { setPosition } from "./support/fake-location";
import { moveMap, tapMap } from "./support/fake-maps";
import { disk, wipeDatabases } from "./support/fake-sqlite";
import { NO_DATA, expectCard, launchAt } from "./support/map-card";
import {
  ODENSE,
  arrive,
  exampleWith,
  expectShown,
  parkFromMap,
  remindersDue,
  tuesday,
  wakeUp,
} from "./support/parking";
import { letTimePass, press, unreachableApi } from "./support/phone";
import { createStandIn } from "./support/stand-in";

const HERE = EXAMPLE_SPOTS.paid;
const AARHUS = { lat: 56.15, lng: 10.2 };
const COMING = "More zones are on their way";

function lotAt(spot, name, pricePerHourDkk = 30) {
  const [west, south, east, north] = boundsAround(spot, 30);
  const ring = [0, 1, 3, 2, 0].map((bits) => [bits & 1 ? east : west, bits & 2 ? north : south]);
  const polygon = { type: "Polygon", coordinates: [ring] };
  return {
    zones: [{ ...EXAMPLE_CATALOGUE.zones[0], id: name, name, polygon }],
    rules: rulesOwnedBy(name, [ruleContent({ pricePerHourDkk })]),
  };
}

/** A line on which only the first page comes until `finish`, and squares come while `squaresLeft` last. */
function slowLine(server = createStandIn({ catalogue: EXAMPLE_CATALOGUE, pageSize: 3 })) {
  server.zones.save(lotAt(AARHUS, "Aarhus lot"));
  let open;
  const opened = new Promise((resolve) => (open = resolve));
  const line = {
    zones: server.zones,
    calls: server.calls,
    squaresLeft: Infinity,
    async send(call) {
      const isSquare = call.path === "/zones/square";
      if (call.path.includes("since=") || (isSquare && line.squaresLeft-- <= 0)) await opened;
      return server.send(call);
    },
    async finish() {
      open();
      await letTimePass(1000);
    },
  };
  return line;
}

describe.each(["SQLite", "memory"])("while the rest is on its way to %s", (storage) => {
  beforeEach(() => {
    disk.locked = storage === "memory";
  });

  test("the card answers where the driver is, taps and moves", async () => {
    const line = await launchAt(HERE, slowLine());
    await expectCard("Example paid zone", "Example Kommune", "20 kr");
    await setPosition(AARHUS);
    await expectCard("Aarhus lot");
    await tapMap(ODENSE);
    await expectCard(NO_DATA);
    expect(JSON.stringify(line.calls)).not.toMatch(/\d\.\d/);

    await line.finish();
    await tapMap(EXAMPLE_SPOTS.carPark);
    await expectCard(/Example car park/);
  });

  test("a zone that moves into a square that has come is not lost between two squares", async () => {
    const line = await launchAt(ODENSE, slowLine());
    await expectCard(NO_DATA);
    line.zones.save(lotAt(ODENSE, "Aarhus lot"));
    await moveMap(AARHUS, 500);
    await expectCard("Aarhus lot");

    line.zones.remove({ zones: ["Aarhus lot"] });
    await line.finish();
    await expectCard(NO_DATA);
  });
});

test("a catalogue of one page tells the server of no square", async () => {
  const { calls } = await launchAt(HERE);
  await expectCard("Example paid zone");
  expect(calls.map(({ method }) => method)).toEqual(["GET"]);
});

test("a place that has yet to come does not read as one with no data", async () => {
  const line = await launchAt(HERE, slowLine());
  await letTimePass(1000);
  expect(screen.queryByText(COMING)).toBeNull();
  line.squaresLeft = 0;
  await moveMap(AARHUS, 500);
  await expectShown(COMING);
  await tapMap(AARHUS);
  await expectShown("Downloading the rules");
  expect(screen.queryByTestId("place-card")).toBeNull();
  await line.finish();
  await expectCard("Aarhus lot");
  expect(screen.queryByText(COMING)).toBeNull();
});

test("after a restart offline, the squares that came answer and the others say why not", async () => {
  const line = await launchAt(HERE, slowLine());
  await launchAt(HERE, unreachableApi);
  await expectCard("Example paid zone", "20 kr");
  await moveMap(AARHUS, 500);
  await expectShown("Some zones are not downloaded");
  await tapMap(AARHUS);
  await expectShown("Not downloaded yet");

  await launchAt(AARHUS, line);
  await expectCard("Aarhus lot");
});

test("a server that gives no squares still fills the phone", async () => {
  const server = createStandIn({ catalogue: EXAMPLE_CATALOGUE, pageSize: 3 });
  const send = async (call) => (call.body ? { status: 200, body: "<html>" } : server.send(call));
  await launchAt(HERE, { send });
  await expectCard("Example paid zone");
});

test("Nearby compares nothing until its whole kilometre has come", async () => {
  const line = Object.assign(slowLine(), { squaresLeft: 1 });
  for (const east of [-600, 600]) {
    for (const north of [-600, 600]) {
      line.zones.save(lotAt(movedBy(AARHUS, east, north), `Lot ${east} ${north}`, 10));
    }
  }
  async function chooseStay(api) {
    await launchAt(AARHUS, api);
    await press("Now · Tue 10:00");
    await press("3 hours", "radio");
    await press("Show this stay");
    await letTimePass(1000);
  }

  await chooseStay(line);
  await expectCard("90 kr here", "Downloading the places nearby…");
  await chooseStay(unreachableApi);
  await expectCard("90 kr here", "The places nearby are not downloaded yet.");
  await chooseStay(Object.assign(line, { squaresLeft: Infinity }));
  await expectCard(/^Save 60 kr/);
});

test("the country shows no dots until it can show them all", async () => {
  const line = await launchAt(ODENSE, slowLine());
  await tapMap(AARHUS);
  await expectCard("Aarhus lot");
  await letTimePass(1000);
  const asked = line.calls.length;
  await moveMap({ lat: 56, lng: 11 }, 600_000);
  await expectShown(COMING);
  expect(screen.queryAllByTestId("polygon")).toEqual([]);
  expect(line.calls).toHaveLength(asked);
  await line.finish();
  expect(await screen.findAllByTestId("polygon")).toHaveLength(2);
});

test("a parked car's rules come first too, though the driver is far from it", async () => {
  const api = createStandIn({ catalogue: EXAMPLE_CATALOGUE, pageSize: 3 });
  const { restart } = await arrive({ api });
  await parkFromMap();
  expect(remindersDue()).toEqual([tuesday("15:00")]);

  await setPosition(AARHUS);
  wipeDatabases();
  api.zones.save(exampleWith("example-2-hour-zone", { maxMinutes: 60 }));
  await restart({ api: slowLine(api) });
  await wakeUp();
  expect(remindersDue()).toEqual([tuesday("14:00")]);
});
