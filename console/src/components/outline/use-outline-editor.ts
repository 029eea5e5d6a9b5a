import type { Outline } from "@kvarter/core";
import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  ringsOf,
  withHole,
  withPart,
  withRing,
  withoutRing,
  type Ring,
  type RingPlace,
} from "./rings";

/** Drawing a new part or hole, or reshaping a ring that is there. */
type Tool = "part" | "hole" | RingPlace | null;

export function useOutlineEditor() {
  const { t } = useTranslation("outline");
  const { field, fieldState } = useController({ name: "polygon" });
  const outline: Outline | null = field.value;
  const [tool, setTool] = useState<Tool>(null);
  const [earlier, setEarlier] = useState<(Outline | null)[]>([]);
  const [strayHole, setStrayHole] = useState(false);
  const rings = ringsOf(outline);
  const drawing = typeof tool === "string" ? tool : null;
  const place = typeof tool === "string" ? null : tool;
  const reshaping = rings.find(({ part, ring }) => part === place?.part && ring === place.ring);

  function pick(next: Tool) {
    setStrayHole(false);
    setTool(next);
  }

  function change(next: Outline | null) {
    setEarlier([...earlier, outline]);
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

  function removeRing() {
    change(withoutRing(outline!, reshaping!));
    pick(null);
  }

  function undo() {
    field.onChange(earlier.at(-1));
    setEarlier(earlier.slice(0, -1));
  }

  return {
    ...{ outline, rings, drawing, reshaping, pick, change, takeRing, removeRing },
    undo: earlier.length > 0 ? undo : undefined,
    complaint: strayHole ? t("strayHole") : fieldState.error?.message,
    /** Marks the control that takes the focus when the outline is refused. */
    focusTarget: field.ref,
  };
}
