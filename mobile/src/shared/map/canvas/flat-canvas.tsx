import { toGround, toScreen, type LatLng } from "@kvarter/core";
import { useEffect, useEffectEvent, useState, type CSSProperties } from "react";
import { Pressable } from "react-native";
import { middleOf, riseOf, viewThrough, type CanvasProps, type Mark } from "./drawing";

/** A mark that inherited the map's cursor would be styled anew at every press and release. */
export function markStyle({ zIndex, action }: Mark): CSSProperties {
  return { zIndex, cursor: "pointer", pointerEvents: action ? "auto" : "none" };
}

export function MarkContent({ mark: { action, view } }: { mark: Mark }) {
  if (!action) return view;
  return (
    <Pressable
      role="button"
      aria-label={action.label}
      onPress={action.onPress}
      style={({ pressed }) => pressed && { opacity: 0.7 }}
    >
      {view}
    </Pressable>
  );
}

/** For a browser that cannot run MapLibre. It has no backdrop, and moves only with the camera. */
export function FlatCanvas({ frame, camera, onTap, onSettle, ...drawing }: CanvasProps) {
  // Only a new camera moves the ground. A card that grew would pull it from under a finger.
  const [aim, setAim] = useState({ frame, camera });
  if (aim.camera !== camera) setAim({ frame, camera });
  const view = viewThrough(aim.frame, aim.camera);
  const groundAt = (x: number, y: number) => toGround(view, { x, y: y - aim.frame.top });
  const place = (point: LatLng) => {
    const { x, y } = toScreen(view, point);
    return [x, y + aim.frame.top] as const;
  };

  const report = useEffectEvent(() =>
    onSettle({ ...camera, centre: groundAt(...middleOf(frame)) }),
  );
  useEffect(() => report(), [frame, camera]);

  return (
    <div style={{ position: "absolute", inset: 0, overflow: "hidden", isolation: "isolate" }}>
      <svg
        role="region"
        aria-label={drawing.label}
        width="100%"
        height="100%"
        onClick={({ nativeEvent: { offsetX, offsetY } }) => onTap(groundAt(offsetX, offsetY))}
      >
        {[...drawing.zones, ...drawing.highlights].map(({ key: _key, rings, ...paint }, index) => {
          const loops = rings.map((ring) => `M${ring.map(([lng, lat]) => place({ lat, lng }))}Z`);
          return <path key={index} d={loops.join("")} fillRule="evenodd" {...paint} />;
        })}
      </svg>
      {drawing.marks.map((mark) => {
        const [left, top] = place(mark.point);
        const style = { left, top: top - riseOf(mark), translate: "-50% -50%", ...markStyle(mark) };
        return (
          <div key={mark.key} style={{ ...style, position: "absolute" }}>
            <MarkContent mark={mark} />
          </div>
        );
      })}
    </div>
  );
}
