import { failWith } from "./picture";

export const loadReader = () => import("./photo-reader").catch(failWith("not_loaded"));
