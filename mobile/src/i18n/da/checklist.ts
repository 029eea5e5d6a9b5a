import type { checklist as english } from "../en/checklist";

export const checklist: typeof english = {};
