import type { Outline } from "@kvarter/core";
import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  ringsOf,
  withHole,
  withPart,
  withRing,
  withoutCorner,
  withoutRing,
  type Ring,
  type RingPlace,
} from "./rings";

export type NewRing = "part" | "hole";

/** Drawing a new part or hole, or reshaping a ring that is there. */
type Tool = NewRing | RingPlace | null;

/** A ring repeats its first corner. */
const TRIANGLE_LENGTH = 4;

export type OutlineEditor = ReturnType<typeof useOutlineEditor>;

export function useOutlineEditor() {
  const { t } = useTranslation("outline");
  const { field, fieldState } = useController({ name: "polygon" });
  const outline: Outline | null = field.value;
  const begun = useController({ name: "drawing" });
  const drawing: NewRing | null = begun.field.value;
  const [place, setPlace] = useState<RingPlace | null>(null);
  const [earlier, setEarlier] = useState<(Outline | null)[]>([]);
  const [strayHole, setStrayHole] = useState(false);
  const [corner, pickCorner] = useState<number>();
  const rings = ringsOf(outline);
  const reshaping = rings.find(({ part, ring }) => part === place?.part && ring === place.ring);

  function pick(next: Tool) {
    setStrayHole(false);
    pickCorner(undefined);
    begun.field.onChange(typeof next === "string" ? next : null);
    setPlace(typeof next === "string" ? null : next);
  }

  function change(next: Outline | null) {
    setEarlier([...earlier, outline]);
    pickCorner(undefined);
    field.onChange(next);
  }

  function takeRing(corners: Ring) {
    if (reshaping) return change(withRing(outline!, reshaping, corners));
    const next =
      drawing === "hole" ? outline && withHole(outline, corners) : withPart(outline, corners);
    pick(null);
    if (next) change(next);
    else setStrayHole(true);
  }

  const pickedCorner = corner === undefined ? undefined : reshaping?.corners[corner];
  const canSpareCorner = pickedCorner && reshaping!.corners.length > TRIANGLE_LENGTH;
  const removeCorner = () => takeRing(withoutCorner(reshaping!.corners, corner!));

  function removeRing() {
    change(withoutRing(outline!, reshaping!));
    pick(null);
  }

  function undo() {
    pickCorner(undefined);
    field.onChange(earlier.at(-1));
    setEarlier(earlier.slice(0, -1));
  }

  return {
    ...{ outline, rings, drawing, reshaping, pick, change, takeRing, removeRing },
    pickedCorner,
    pickCorner,
    removeCorner: canSpareCorner ? removeCorner : undefined,
    undo: earlier.length > 0 ? undo : undefined,
    error: strayHole ? t("strayHole") : (begun.fieldState.error ?? fieldState.error)?.message,
    /** Marks the control that takes the focus when the outline is refused. */
    focusTarget: drawing ? begun.field.ref : field.ref,
  };
}
