import { CODE_MINUTES, MINUTE_MS } from "@kvarter/core";
import * as v from "valibot";
import { services } from "@/services/services";
import { createStoredState, orNull } from "@/services/stored-state";

/** Stored, since the phone may close the app while the driver reads the mail. */
const useAwaitedCode = createStoredState("awaited-code", {
  fields: { mailed: orNull(v.object({ email: v.string(), at: v.number() })) },
});

export function awaitCode(email: string) {
  useAwaitedCode.setState({ mailed: { email, at: services().clock.now() } });
}

export function stopAwaitingCode() {
  useAwaitedCode.setState({ mailed: null });
}

/** The address that a code was mailed to, for as long as that code works. */
export function addressAwaitingCode(): string | null {
  const { mailed } = useAwaitedCode.getState();
  const works = mailed && services().clock.now() - mailed.at < CODE_MINUTES * MINUTE_MS;
  return works ? mailed.email : null;
}
