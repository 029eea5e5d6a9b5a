import * as v from "valibot";
import { createStoredState } from "./stored-state";

export const useSignIn = createStoredState("sign-in", {
  /** Outlives the token, so that an editor whose sign-in ran out stays on their page. */
  email: v.fallback(v.nullable(v.string()), null),
  /** With other characters it might not fit in a header, and no request could be sent. */
  token: v.fallback(v.nullable(v.pipe(v.string(), v.regex(/^[\w-]+$/))), null),
});

// Signing in or out in one tab holds for the others.
addEventListener("storage", () => void useSignIn.persist.rehydrate());

/** The token, once there is one. */
export function awaitToken(): Promise<string> {
  return new Promise((resolve) => {
    const stop = useSignIn.subscribe(check);
    function check({ token }: { token: string | null }) {
      if (!token) return;
      stop();
      resolve(token);
    }
    check(useSignIn.getState());
  });
}
