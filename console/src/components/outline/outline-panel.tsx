import { areaOf, boundsOf, type ZoneKind } from "@kvarter/core";
import type { MapLayerMouseEvent } from "@vis.gl/react-maplibre";
import { minBy, sumBy } from "es-toolkit";
import { Undo2 } from "lucide-react";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/button";
import { FieldError } from "@/components/field";
import { BackdropMap, MapNote } from "@/components/map/backdrop-map";
import { Halo } from "@/components/map/halo";
import { ZoneShapes } from "@/components/map/zone-shapes";
import { Panel } from "@/components/panel";
import { CornersDialog } from "./corners-dialog";
import { cornerUnder } from "./drawing";
import { OutlineShape, RingEditor, RING_LAYER } from "./outline-layers";
import { OutlineTools } from "./outline-tools";
import { outlineOf } from "./rings";
import { useOutlineEditor } from "./use-outline-editor";

export function OutlinePanel({ zoneId, kind }: { zoneId?: string; kind: ZoneKind }) {
  const { t } = useTranslation("outline");
  const editor = useOutlineEditor();
  const { outline, rings, drawing, reshaping, pickedCorner, pick } = editor;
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

  function pickClicked(click: MapLayerMouseEvent) {
    if (reshaping) return editor.pickCorner(cornerUnder(click, reshaping.corners));
    const clicked = rings.filter(({ part, ring }) =>
      click.features?.some(
        ({ properties }) => properties.part === part && properties.ring === ring,
      ),
    );
    const smallest = minBy(clicked, ({ corners }) => areaOf(outlineOf([[corners]])!));
    if (smallest && pressPicks.current) pick(smallest);
  }

  return (
    <Panel
      flush
      title={t("title")}
      about={outline ? facts.join(" · ") : t("none")}
      actions={
        <>
          <OutlineTools editor={editor} onType={() => setTyping(true)} />
          <IconButton
            label={t("undo")}
            icon={Undo2}
            disabled={!editor.undo}
            onClick={editor.undo}
          />
        </>
      }
    >
      {editor.error && (
        <div className="border-b px-4 py-2.5 sm:px-5">
          <FieldError>{editor.error}</FieldError>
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
          {pickedCorner && <Halo lng={pickedCorner[0]} lat={pickedCorner[1]} />}
          {(drawing || reshaping) && (
            <>
              <RingEditor key={drawing} ring={reshaping?.corners} onRing={editor.takeRing} />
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
