import {
  keptSignAt,
  keptSignSchema,
  type KeptSign,
  type LatLng,
  type Signpost,
} from "@kvarter/core";
import { isEqual } from "es-toolkit/predicate";
import * as v from "valibot";
import { services } from "@/services/services";
import { createStoredState, soundItems } from "@/services/stored-state";

/** The signs that this driver has read. They never leave the phone, except in a report. */
export const useKeptSigns = createStoredState("kept-signs", {
  fields: { kept: v.fallback(soundItems(keptSignSchema), []) },
});

export const useKeptSignAt = (spot: LatLng) => useKeptSigns(({ kept }) => keptSignAt(kept, spot));

export const signKeptAt = (spot: LatLng) => keptSignAt(useKeptSigns.getState().kept, spot);

const allBut = (sign: KeptSign | null) =>
  useKeptSigns.getState().kept.filter((each) => each !== sign);

/** Takes the place of the sign that is kept there. Looking at one again does not renew its date. */
export function keepSign(spot: LatLng, pole: Signpost) {
  const before = signKeptAt(spot);
  const readAt = new Date(services().clock.now()).toISOString();
  const { success, output: sign } = v.safeParse(keptSignSchema, { ...spot, readAt, pole });
  if (success && !isEqual(sign.pole, before?.pole))
    useKeptSigns.setState({ kept: [...allBut(before), sign] });
}

export function removeKeptSign(spot: LatLng) {
  useKeptSigns.setState({ kept: allBut(signKeptAt(spot)) });
}
