import { Check, Eraser, Keyboard, PenTool, Scissors, Spline, Trash2, X } from "lucide-react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { Select } from "@/components/inputs";
import type { RingPlace } from "./rings";
import type { OutlineEditor } from "./use-outline-editor";

/** Reshape and Done share a key, so that the focus stays on the button as it changes. */
export function OutlineTools({ editor, onType }: { editor: OutlineEditor; onType(): void }) {
  const { t } = useTranslation("outline");
  const { outline, rings, drawing, reshaping, pick, removeCorner, removeRing, focusTarget } =
    editor;
  const ringName = ({ part, ring }: RingPlace) =>
    t(ring === 0 ? "partName" : "holeName", { part: part + 1, hole: ring });

  if (drawing) {
    return (
      <Button ref={focusTarget} size="small" icon={X} autoFocus onClick={() => pick(null)}>
        {t("stopDrawing")}
      </Button>
    );
  }
  if (reshaping) {
    return (
      <>
        {rings.length > 1 && (
          <Select
            aria-label={t("ring")}
            className="text-[13px] *:first:h-8"
            value={rings.indexOf(reshaping)}
            choices={rings.map((ring, index) => ({ value: `${index}`, label: ringName(ring) }))}
            onChange={({ target }) => pick(rings[Number(target.value)]!)}
          />
        )}
        <Button size="small" icon={Eraser} disabled={!removeCorner} onClick={removeCorner}>
          {t("removeCorner")}
        </Button>
        <Button size="small" icon={Trash2} onClick={removeRing}>
          {t(reshaping.ring === 0 ? "removePart" : "removeHole")}
        </Button>
        <Button key="toggle" size="small" kind="main" icon={Check} onClick={() => pick(null)}>
          {t("done")}
        </Button>
      </>
    );
  }
  return (
    <>
      {outline && (
        <Button key="toggle" size="small" icon={Spline} onClick={() => pick(rings[0]!)}>
          {t("reshape")}
        </Button>
      )}
      <Button
        ref={focusTarget}
        size="small"
        kind={outline ? "plain" : "main"}
        icon={PenTool}
        onClick={() => pick("part")}
      >
        {t(outline ? "addPart" : "draw")}
      </Button>
      {outline && (
        <Button size="small" icon={Scissors} onClick={() => pick("hole")}>
          {t("cutHole")}
        </Button>
      )}
      <Button size="small" icon={Keyboard} onClick={onType}>
        {t("typed.open")}
      </Button>
    </>
  );
}
