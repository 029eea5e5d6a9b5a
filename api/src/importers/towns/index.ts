import { aarhus } from "./aarhus.ts";
import { copenhagen } from "./copenhagen.ts";
import { frederiksberg } from "./frederiksberg.ts";
import { vejle } from "./vejle.ts";

export type { Town } from "./town.ts";

export const TOWNS = { copenhagen, frederiksberg, aarhus, vejle };
