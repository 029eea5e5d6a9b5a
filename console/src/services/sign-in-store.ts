import { create } from "zustand";
import { persist } from "zustand/middleware";

interface SignIn {
  /** Outlives the token, so that an editor whose sign-in ran out stays on their page. */
  email: string | null;
  token: string | null;
}

export const useSignIn = create<SignIn>()(
  persist((): SignIn => ({ email: null, token: null }), { name: "kvarter.console.sign-in" }),
);

// Signing in or out in one tab holds for the others.
addEventListener("storage", () => void useSignIn.persist.rehydrate());

/** The token, once there is one. */
export function awaitToken(): Promise<string> {
  return new Promise((resolve) => {
    const stop = useSignIn.subscribe(check);
    function check({ token }: SignIn) {
      if (!token) return;
      stop();
      resolve(token);
    }
    check(useSignIn.getState());
  });
}
