import { createState } from "@/services/app-state";
import { services } from "@/services/services";
import { oldTokenStore } from "@/services/token-store";

/** Tokens of drivers who have signed out, kept only until the server has been told. */
const useOldTokens = createState({ tokens: [] as string[] }, { belongsToPhone: true });

function change(changed: (tokens: string[]) => string[]) {
  const tokens = changed(useOldTokens.getState().tokens);
  useOldTokens.setState({ tokens });
  const saving = tokens.length > 0 ? oldTokenStore.write(tokens.join(" ")) : oldTokenStore.erase();
  // With a keychain that fails, they are still given up if the line returns before a restart.
  return saving.catch(() => {});
}

export async function loadOldTokens() {
  const stored = await oldTokenStore.read().catch(() => null);
  if (stored) useOldTokens.setState({ tokens: stored.split(" ") });
}

export const retireToken = (token: string) => change((tokens) => [...tokens, token]);

/** Rejects if any is left to give up later. */
export async function giveUpOldTokens() {
  for (const token of useOldTokens.getState().tokens) {
    const { status } = await services().api.send({ method: "POST", path: "/auth/sign-out", token });
    if (status >= 300 && status !== 401) throw new Error(`The server answered ${status}.`);
    await change((tokens) => tokens.filter((other) => other !== token));
  }
}
