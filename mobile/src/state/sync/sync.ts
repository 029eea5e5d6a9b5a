import { HOUR_MS, hasPlan, type ErrorBody, type User } from "@kvarter/core";
import { toast } from "@/components/toast";
import { i18n } from "@/i18n/language";
import { openOnTop } from "@/navigation/navigator";
import { services } from "@/services/services";
import { releaseHeldWrites, settleWrite, subjectOf } from "@/services/write-queue";
import { postponeWrite, releasePostponedWrites } from "@/services/write-queue";
import { useWriteQueue, type Write } from "@/services/write-queue";
import { callAsDriver, ServerBusy, ServerFault } from "../account/call-as-driver";
import { deliverReceipt } from "../account/receipt";
import { updateUser, useAccount } from "../account/store";
import { announceActiveVehicle } from "../vehicles/actions";
import { syncedStores } from "./synced-stores";

const LONGEST_STUCK_MS = HOUR_MS;

/** Sends what the phone has changed, then takes in what the server holds. Rejects if cut short. */
export async function syncAccount(signal: AbortSignal) {
  // The receipt goes first, since the writes may need the plan that it pays for.
  if ((await deliverReceipt()) === "refused") {
    toast({ tone: "bad", ...i18n.t("plan:trouble.refused", { returnObjects: true }) });
  }
  releaseWithPlan();
  releasePostponedWrites(services().clock.now());
  while (!signal.aborted) {
    const [oldest] = useWriteQueue.getState().writes;
    if (oldest) await deliverWrite(oldest).catch((error) => postponeOrThrow(oldest, error));
    else if (await pullAccount()) return;
  }
}

function releaseWithPlan() {
  if (hasPlan(useAccount.getState().user, services().clock.now())) releaseHeldWrites();
}

async function deliverWrite(write: Write) {
  const { status, body } = await callAsDriver(write).catch(async (error) => {
    if (error instanceof ServerFault && (await isStuckForGood()))
      return { status: 500, body: null };
    throw error;
  });
  const isDone = status < 300 || (status === 404 && write.ifPresent);
  if (isDone || [...syncedStores].some((store) => store.takeRefusal?.(write, status))) {
    return settleWrite(write, "accepted");
  }
  if ((body as ErrorBody | null)?.code === "plan_required") {
    updateUser({ planStatus: "expired" });
    openOnTop("Paywall");
    // Parking is not held: it would be long over by the time that the plan returns.
    if (subjectOf(write) === "vehicle") return settleWrite(write, "held");
  }
  settleWrite(write, "refused");
  toast({ tone: "bad", title: i18n.t(`account:sync.refused.${subjectOf(write)}`) });
}

function postponeOrThrow(write: Write, error: unknown) {
  if (!write.canWait || !(error instanceof ServerBusy) || error.waitMs <= 0) throw error;
  postponeWrite(write, services().clock.now() + error.waitMs);
}

/** Whether the oldest write has held up the rest for long enough. An outage does not count. */
async function isStuckForGood(): Promise<boolean> {
  await callAsDriver({ method: "GET", path: "/account" });
  const now = services().clock.now();
  const stuckSince = useWriteQueue.getState().stuckSince ?? now;
  useWriteQueue.setState({ stuckSince });
  return now - stuckSince >= LONGEST_STUCK_MS;
}

/** Returns false, and changes nothing, if the driver changed something while it was under way. */
async function pullAccount(): Promise<boolean> {
  const before = useAccount.getState();
  const parts = [
    { path: "/account", receive: (user: unknown) => useAccount.setState({ user: user as User }) },
    ...syncedStores,
  ];
  const answers = await Promise.all(
    parts.map(async (part) => ({
      part,
      reply: await callAsDriver({ method: "GET", path: part.path }),
    })),
  );
  if (useAccount.getState() !== before || useWriteQueue.getState().writes.length > 0) return false;
  for (const { part, reply } of answers) {
    if (reply.status === 200) part.receive(reply.body);
  }
  announceActiveVehicle(before.user);
  releaseWithPlan();
  return true;
}
