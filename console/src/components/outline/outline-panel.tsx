import { areaOf, boundsOf, type ZoneKind } from "@kvarter/core";
import type { MapLayerMouseEvent } from "@vis.gl/react-maplibre";
import { minBy, sumBy } from "es-toolkit";
import { Check, Keyboard, PenTool, Scissors, Spline, Trash2, Undo2, X } from "lucide-react";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, IconButton } from "@/components/button";
import { Complaint } from "@/components/field";
import { Select } from "@/components/inputs";
import { BackdropMap, MapNote } from "@/components/map/backdrop-map";
import { ZoneShapes } from "@/components/map/zone-shapes";
import { Panel } from "@/components/panel";
import { CornersDialog } from "./corners-dialog";
import { OutlineShape, Pen, RING_LAYER } from "./outline-layers";
import { outlineOf, type RingPlace } from "./rings";
import { useOutlineEditor } from "./use-outline-editor";

export function OutlinePanel({ zoneId, kind }: { zoneId?: string; kind: ZoneKind }) {
  const { t } = useTranslation("outline");
  const { outline, rings, drawing, reshaping, pick, focusTarget, ...editor } = useOutlineEditor();
  const [typing, setTyping] = useState(false);
  const [timesTyped, setTimesTyped] = useState(0);

  // The click that closes a ring arrives once drawing is over, and must not pick that ring.
  const pressPicks = useRef(false);

  const holes = rings.filter(({ ring }) => ring > 0).length;
  const facts = [
    t("parts", { count: rings.length - holes }),
    t("holes", { count: holes }),
    t("corners", { count: sumBy(rings, ({ corners }) => corners.length - 1) }),
  ];
  const ringName = ({ part, ring }: RingPlace) =>
    t(ring === 0 ? "partName" : "holeName", { part: part + 1, hole: ring });

  function pickClicked({ features = [] }: MapLayerMouseEvent) {
    const clicked = rings.filter(({ part, ring }) =>
      features.some(({ properties }) => properties.part === part && properties.ring === ring),
    );
    const smallest = minBy(clicked, ({ corners }) => areaOf(outlineOf([[corners]])!));
    if (smallest && pressPicks.current) pick(smallest);
  }

  const tools = reshaping ? (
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
      <Button size="small" icon={Trash2} onClick={editor.removeRing}>
        {t(reshaping.ring === 0 ? "removePart" : "removeHole")}
      </Button>
      <Button key="toggle" size="small" kind="main" icon={Check} onClick={() => pick(null)}>
        {t("done")}
      </Button>
    </>
  ) : drawing ? (
    <Button size="small" icon={X} autoFocus onClick={() => pick(null)}>
      {t("stopDrawing")}
    </Button>
  ) : (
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
      <Button size="small" icon={Keyboard} onClick={() => setTyping(true)}>
        {t("typed.open")}
      </Button>
    </>
  );

  return (
    <Panel
      flush
      title={t("title")}
      about={outline ? facts.join(" · ") : t("none")}
      actions={
        <>
          {tools}
          <IconButton
            label={t("undo")}
            icon={Undo2}
            disabled={!editor.undo}
            onClick={editor.undo}
          />
        </>
      }
    >
      {editor.complaint && (
        <div className="border-b px-4 py-2.5 sm:px-5">
          <Complaint>{editor.complaint}</Complaint>
        </div>
      )}
      <div onPointerDownCapture={() => (pressPicks.current = !drawing && !reshaping)}>
        <BackdropMap
          className="h-104"
          frame={outline ? boundsOf(outline) : undefined}
          follow={timesTyped}
          interactiveLayerIds={[RING_LAYER]}
          onClick={pickClicked}
        >
          <ZoneShapes faint hiddenId={zoneId} />
          <OutlineShape outline={outline} kind={kind} />
          {(drawing || reshaping) && (
            <>
              <Pen key={drawing} ring={reshaping?.corners} onRing={editor.takeRing} />
              <MapNote>{t(drawing ? "drawingHelp" : "reshapingHelp")}</MapNote>
            </>
          )}
        </BackdropMap>
      </div>
      {typing && (
        <CornersDialog
          outline={outline}
          onClose={() => setTyping(false)}
          onChange={(typed) => {
            editor.change(typed);
            setTimesTyped(timesTyped + 1);
          }}
        />
      )}
    </Panel>
  );
}
