import AsyncStorage from "@react-native-async-storage/async-storage";
import { act } from "@testing-library/react-native";
import { leave, undoLeaving } from "@/state/stay/actions";
import { useParking } from "@/state/stay/store";
import { chooseActiveVehicle, updateVehicle } from "@/state/vehicles/actions";
import { EXAMPLE_SPOTS } from "../../dev/examples";
import { setPosition } from "./support/fake-location";
import { library, notifications, resetNotifications } from "./support/fake-notifications";
import { exampleWith, northOf, signAt, tuesday, wakeUp } from "./support/parking";
import { closeApp, letTimePass, storedAs } from "./support/phone";
import { isBanned, plainCost, plainTimes } from "./support/plain-stay";
import { launchSignedIn } from "./support/signed-in";
import { StayScreens, openScreens, screens } from "./support/stay-screens";

const SEEDS = Array.from({ length: Number(process.env.STAY_SEEDS ?? 4) }, (_, seed) => seed + 1);
const STEPS = 60;

const PLACES = ["twoHours", "electricExempt", "fifteenMinutes", "paid"];
const SIGNS = { ban: "Parkering forbudt 15-18", limit: "1 time 8-18" };
const VEHICLES = [{ fuel: "electric" }, { name: "Bike", size: "motorcycle" }];

const MIDNIGHT = Date.parse(tuesday("00:00"));
const instant = (minute) => (minute === null ? null : MIDNIGHT + minute * 60_000);
const clockText = (minute) => new Date(minute * 60_000).toISOString().slice(11, 16);

function pickerFor(seed) {
  let state = seed * 7919;
  return (choices) => choices[(state = (state * 48_271) % 2_147_483_647) % choices.length];
}

/** Plays a driver's actions on the app, and keeps a plain note of what each should have led to. */
async function startDay(pick) {
  const jumps = new Set();
  const clock = { now: () => Date.now(), onJump: (on) => (jumps.add(on), () => jumps.delete(on)) };
  const options = { at: tuesday("07:00"), vehicles: VEHICLES, clock, root: <StayScreens /> };
  const { api, user, elsewhere, restart } = await launchSignedIn(options);
  const vehicles = await elsewhere("GET", "/vehicles");

  let [now, where, active, zoneLimit] = [7 * 60, pick(PLACES), vehicles[0], 120];
  let phone = { stay: null, ticked: false, left: null };
  let other = { ...phone, storage: [storedAs("account", { user })], alarms: [] };

  const timesOf = (stay) => plainTimes(stay, zoneLimit);
  const begin = (stay, ticked = false) => (phone = { stay, ticked, left: null });
  const stayAt = (place) => (phone.stay?.where === place ? phone.stay : null);
  const arriving = (place, sign) => ({ where: place, arrival: now, vehicle: active, sign });

  /** Returns the stay that the screens should be about. The position drifts a little each time. */
  async function open(place = where, sign) {
    const spot = { ...northOf(EXAMPLE_SPOTS[place], pick([-6, 0, 6])), accuracyMeters: 8 };
    if (place === where) await setPosition(spot);
    await openScreens(sign ? signAt(spot, SIGNS[sign], { kind: "free" }) : { spot });
    const stay = stayAt(place) ?? arriving(place);
    return { ...stay, sign: sign ?? stay.sign };
  }

  /** Says on the checklist that the car is parked. Returns whether that took effect. */
  async function sayParked(stay, say) {
    if (isBanned(stay, now)) return false;
    await act(async () => say(screens.checklist));
    const { replacing } = screens.checklist;
    expect(Boolean(replacing)).toBe(Boolean(phone.stay?.session) && !stayAt(where));
    const agrees = !replacing || pick([true, false]);
    if (replacing) await act(async () => (agrees ? replacing.onConfirm() : replacing.onClose()));
    if (agrees) begin(stay, phone.ticked && stayAt(where) !== null);
    return agrees;
  }

  async function tick(sign) {
    const done = await sayParked(await open(where, sign), (list) => list.toggle("look_around"));
    if (done) phone.ticked = !phone.ticked;
  }

  async function comeOnline() {
    api.offline = false;
    await wakeUp();
  }

  const actions = {
    async look() {
      const stay = await open(pick(PLACES));
      expectAtPlace(stay);
      await act(async () => screens.checklist?.finish());
      if (stay.where === where && !stayAt(where) && !phone.stay?.session) begin(stay);
    },
    tick: () => tick(),
    readSign: () => tick(pick(Object.keys(SIGNS))),
    async correct() {
      const stay = { ...(await open()), arrival: now - pick([0, 10, 45, 130]) };
      if (isBanned(stay, stay.arrival)) return;
      await sayParked(stay, (list) => list.setArrival(instant(stay.arrival)));
    },
    move: () => (where = pick(PLACES)),
    async park() {
      await open();
      const { left } = phone;
      const times = left && timesOf(left.stay);
      const limitRuns = times?.moveBy && !times.ban && now - left.at < 60;
      const earlier = stayAt(where) ? phone : limitRuns && left.stay.where === where && left;
      const hasLeft = screens.hasCarLeft !== null && pick([true, false]);
      if (earlier && earlier === left) expect(screens.hasCarLeft.value).toBeNull();
      await act(async () => screens.hasCarLeft?.onChange(hasLeft));

      const goesOn = earlier && !hasLeft;
      const stay = goesOn ? earlier.stay : arriving(where, earlier?.stay?.sign);
      expect(screens.parkHere === null).toBe(isBanned(stay, now));
      if (isBanned(stay, now) || isBanned(stay, stay.arrival)) return;
      await act(async () => screens.parkHere.start(user.id));
      begin({ ...stay, session: Symbol() }, Boolean(goesOn && earlier.ticked));
    },
    async leave() {
      const { stay, ticked } = phone;
      if (!stay) return;
      await act(async () => leave(useParking.getState().stay));
      phone = { stay: null, ticked: false, left: { stay, ticked, at: now } };
      if (pick([true, true, false])) return;
      await act(async () => undoLeaving());
      begin({ ...stay, session: stay.session && Symbol() }, ticked);
    },
    changeVehicle: () => act(async () => chooseActiveVehicle((active = pick(vehicles)).id)),
    async correctFuel() {
      const { id, name, size, plate } = vehicles[0];
      const fuel = (vehicles[0].fuel = pick(["electric", "petrol"]));
      await act(async () => updateVehicle(id, { name, size, plate, fuel }));
    },
    changeRules() {
      zoneLimit = pick([90, 120]);
      api.zones.save(exampleWith("example-2-hour-zone", { maxMinutes: zoneLimit }));
      return comeOnline();
    },
    restart,
    goOffline: () => (api.offline = true),
    async takeOtherPhone() {
      await comeOnline();
      await closeApp();
      const storage = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
      [phone, other] = [other, { ...phone, storage, alarms: notifications.waiting() }];
      resetNotifications();
      for (const alarm of phone.alarms) await library.scheduleNotificationAsync(alarm);
      await AsyncStorage.clear();
      await AsyncStorage.multiSet(phone.storage);
      await restart();
      const [own, shared] = [phone.stay?.session, other.stay?.session];
      if (own || shared) begin(shared ? other.stay : null, own === shared && phone.ticked);
    },
  };

  function lapse() {
    if (!phone.stay || phone.stay.session) return;
    const { moveBy } = timesOf(phone.stay);
    if (now >= (moveBy === null ? phone.stay.arrival + 1440 : moveBy + 720)) begin(null);
  }

  function expectAtPlace(stay) {
    const { disc, moveBy } = timesOf(stay);
    const { card, checklist } = screens;
    expect(card.stay).toMatchObject({ discTime: instant(disc), moveBy: instant(moveBy) });
    expect(checklist === null).toBe(isBanned(stay, now));
    if (!checklist || moveBy === stay.arrival) return;
    const timeOf = (item) => checklist.items.find(({ kind }) => kind.startsWith(item))?.at ?? null;
    expect([timeOf("set_disc"), timeOf("move_for")]).toEqual([disc, moveBy].map(instant));
    expect(checklist.ticked).toEqual(stayAt(stay.where) && phone.ticked ? ["look_around"] : []);
  }

  async function expectSession(stay) {
    const due = notifications.waiting().map(({ trigger }) => trigger.date);
    if (!stay?.session) return expect([screens.session, due]).toEqual([undefined, []]);
    const { disc, limitEnds, moveBy } = timesOf(stay);
    const times = { arrival: instant(stay.arrival), moveBy: instant(moveBy) };
    const cost = plainCost(stay, now);
    expect(screens.session).toMatchObject({ ...times, discTime: instant(disc), cost });
    expect(screens.strip.note.replace("midnight", "00:00")).toContain(
      clockText(limitEnds > now ? limitEnds : (moveBy ?? stay.arrival)),
    );
    expect(screens.strip.phase === "overdue").toBe(moveBy !== null && moveBy <= now);
    const ahead = [limitEnds, moveBy].filter((deadline) => deadline - 15 > now);
    expect(due.sort()).toEqual(ahead.map((deadline) => instant(deadline - 15)));
    if (api.offline) return;
    const [{ startedAt, moveBy: stored }] = await elsewhere("GET", "/sessions");
    expect({ arrival: Date.parse(startedAt), moveBy: stored && Date.parse(stored) }).toEqual(times);
  }

  return async function playStep(played) {
    now += pick([1, 2, 7, 13, 25, 50, 140]);
    jest.setSystemTime(instant(now));
    await act(async () => jumps.forEach((jump) => jump()));
    lapse();
    const action = pick([...Object.keys(actions), "park", "park"]);
    played.push(`${clockText(now)} ${where}: ${action}`);
    await actions[action]();
    await letTimePass(100);
    lapse();
    expectAtPlace(await open(phone.stay?.where));
    await expectSession(phone.stay);
  };
}

test.each(SEEDS)(
  "card, checklist, strip, session and reminders agree all day (seed %i)",
  async (seed) => {
    const playStep = await startDay(pickerFor(seed));
    const played = [];
    try {
      while (played.length < STEPS) await playStep(played);
    } catch (error) {
      throw new Error(`${played.join("\n")}\n\n${error.stack}`, { cause: error });
    }
  },
);
