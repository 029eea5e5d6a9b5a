import type { signs as english } from "../en/signs";

export const signs: typeof english = {};
