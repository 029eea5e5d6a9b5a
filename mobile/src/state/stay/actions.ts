import { changedFields, factsOf, figuresOf, isSession, sessionAfterSync } from "@kvarter/core";
import { dropSeconds, hasPlan, summaryOf } from "@kvarter/core";
import type {
  ChecklistKind,
  EarlierStay,
  ParkingSession,
  ReminderChoice,
  Stay,
} from "@kvarter/core";
import { toast } from "@/components/toast";
import { i18n } from "@/i18n/language";
import { newId } from "@/services/new-id";
import { services } from "@/services/services";
import { queueWrite, recordIdOf, type Write } from "@/services/write-queue";
import { useAccount } from "../account/store";
import { changeEnded } from "./earlier";
import { knownFiguresOf, knownPlaceOf } from "./rules";
import { currentSession, useParking } from "./store";

const NO_STAY = { stay: null, ticks: [], termsChanged: false, left: null };

const DISC_TICKS: string[] = ["set_disc", "set_disc_ahead"] satisfies ChecklistKind[];
const PAYMENT_TICKS: string[] = ["pay", "register", "registration"] satisfies ChecklistKind[];

function queueChange({ id }: ParkingSession, body: Partial<ParkingSession>) {
  queueWrite({ method: "PATCH", path: `/sessions/${id}`, body, ifPresent: true });
}

/** Ended by a write of its own, which holds even if the server refuses what comes next. */
function endSession(session: ParkingSession, summary: Partial<ParkingSession> = {}) {
  const ending = { ...summary, state: "ended" } as const;
  queueChange(session, ending);
  changeEnded((sessions) => [{ ...session, ...ending }, ...sessions]);
}

/** A disc that was set to another time has yet to be set, and a later arrival to be paid for. */
function ticksKept(ticks: string[], before: Stay, after: Stay): string[] {
  const undone = [
    ...(before.discTime !== null && before.discTime !== after.discTime ? DISC_TICKS : []),
    ...(Date.parse(after.startedAt) > Date.parse(before.startedAt) ? PAYMENT_TICKS : []),
  ];
  return undone.length > 0 ? ticks.filter((kind) => !undone.includes(kind)) : ticks;
}

/** The new stay takes the place of any other. */
export function beginStay(stay: Stay, ticks: string[] = []) {
  const running = currentSession();
  if (running) endSession(running);
  useParking.setState({ ...NO_STAY, stay, ticks });
}

/** Changes what is said about the stay, and its figures with it. Returns it as it then is. */
export function changeStay(before: Stay, said: Partial<ParkingSession>): Stay {
  const changes = changedFields(before, { ...said, ...knownFiguresOf({ ...before, ...said }) });
  if (!changes) return before;
  const stay = { ...before, ...changes };
  if (isSession(before)) queueChange(before, changes);
  useParking.setState(({ ticks }) => ({ stay, ticks: ticksKept(ticks, before, stay) }));
  return stay;
}

export function toggleTick(kind: ChecklistKind) {
  useParking.setState(({ ticks }) => ({
    ticks: ticks.includes(kind) ? ticks.filter((other) => other !== kind) : [...ticks, kind],
  }));
}

/** Starts a session. If the car has not moved, `goesOn` is the stay whose ticks and note it keeps. */
export function park(userId: string, stay: Stay, choice: ReminderChoice, goesOn: Stay | null) {
  const { ticks, left, newestStart } = useParking.getState();
  const { note = null, paidUntil = null, paymentStartsAt = null } = isSession(goesOn) ? goesOn : {};
  // The newest start wins on the server, so a clock that was set back must not make this one old.
  const createdAt = Math.max(services().clock.now(), newestStart + 1);
  const body = {
    id: newId(),
    createdAt: new Date(createdAt).toISOString(),
    ...factsOf(stay),
    ...figuresOf(stay),
    note,
    paidUntil,
    paymentStartsAt,
    ...choice,
  };
  const running = { notificationId: null, state: "active", endedAt: null, costDkk: null } as const;
  const session: ParkingSession = { ...body, ...running, userId };
  beginStay(session, goesOn ? ticksKept(left?.ticks ?? ticks, goesOn, stay) : []);
  queueWrite({ method: "POST", path: "/sessions", body });
  useParking.setState({ newestStart: createdAt });
}

export function leave(stay: Stay) {
  const leftAt = dropSeconds(services().clock.now());
  if (isSession(stay)) endSession(stay, summaryOf(stay, knownPlaceOf(stay), leftAt));
  useParking.setState(({ ticks }) => ({ ...NO_STAY, left: { stay, ticks, leftAt } }));
}

/** The stay goes on as it was. An ended session is final, so a new one carries it, given the plan. */
export function undoLeaving() {
  const { left } = useParking.getState();
  const { user } = useAccount.getState();
  if (!left) return;
  const { stay, ticks } = left;
  if (isSession(stay) && hasPlan(user, services().clock.now())) {
    const { userId, leadMinutes, remindAtMoveBy } = stay;
    park(userId, stay, { leadMinutes, remindAtMoveBy }, stay);
  } else beginStay({ ...factsOf(stay), ...figuresOf(stay) }, ticks);
}

export function deleteEarlierStay({ ids }: EarlierStay) {
  for (const id of ids) queueWrite({ method: "DELETE", path: `/sessions/${id}`, ifPresent: true });
  changeEnded((sessions) => sessions.filter(({ id }) => !ids.includes(id)));
  const justLeft = useParking.getState().left?.stay ?? null;
  if (isSession(justLeft) && ids.includes(justLeft.id)) useParking.setState({ left: null });
}

/** A phone that has the rules keeps its own figures, or two would take turns correcting each other. */
function reconciled(own: ParkingSession, onServer: ParkingSession): ParkingSession {
  const knowsBest =
    own.followsRules && !changedFields(own, factsOf(onServer)) && knownPlaceOf(onServer);
  const session = knowsBest ? { ...onServer, ...figuresOf(own) } : onServer;
  return changedFields(own, session) ? session : own;
}

function endedElsewhere() {
  useParking.setState(NO_STAY);
  toast({ tone: "info", title: i18n.t("parking:session.endedElsewhere") });
}

/** The server refuses the id of a session that has been deleted. */
export function takeRefusedStart(write: Write, status: number): boolean {
  if (write.path !== "/sessions" || status !== 409) return false;
  if (currentSession()?.id === recordIdOf(write)) endedElsewhere();
  return true;
}

export function receiveSessions(onServer: ParkingSession[]) {
  const { ticks, newestStart, syncedId } = useParking.getState();
  const own = currentSession();
  const session = sessionAfterSync(own, onServer);
  const starts = onServer.map(({ createdAt }) => Date.parse(createdAt));
  useParking.setState({
    newestStart: Math.max(newestStart, ...starts),
    syncedId: onServer.find(({ state }) => state !== "ended")?.id ?? null,
  });
  changeEnded(() => onServer.filter(({ state }) => state === "ended"));
  if (own && session?.id === own.id) {
    const stay = reconciled(own, session);
    useParking.setState({ stay, ticks: ticksKept(ticks, own, stay) });
    // Gone from the server: deleted, or lost to an older backup. Sending it again tells which.
    const isGone = own.id === syncedId && !onServer.includes(session);
    if (isGone) queueWrite({ method: "POST", path: "/sessions", body: own });
  } else if (session) useParking.setState({ ...NO_STAY, stay: session });
  else if (own) endedElsewhere();
}
