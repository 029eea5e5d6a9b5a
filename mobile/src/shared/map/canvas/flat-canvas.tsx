import { toGround, toScreen, type LatLng } from "@kvarter/core";
import { useEffect, type CSSProperties } from "react";
import { Pressable } from "react-native";
import { riseOf, viewThrough, type CanvasProps, type Mark } from "./drawing";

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
  useEffect(() => onSettle(camera), [camera, onSettle]);
  const view = viewThrough(frame, camera);
  const place = (point: LatLng) => {
    const { x, y } = toScreen(view, point);
    return [x, y + frame.top] as const;
  };
  return (
    <div style={{ position: "absolute", inset: 0, overflow: "hidden", isolation: "isolate" }}>
      <svg
        role="region"
        aria-label={drawing.label}
        width="100%"
        height="100%"
        onClick={({ nativeEvent: { offsetX, offsetY } }) =>
          onTap(toGround(view, { x: offsetX, y: offsetY - frame.top }))
        }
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
