import { clamp } from "es-toolkit/math";
import { useRef } from "react";
import { Image, StyleSheet, View, type GestureResponderEvent } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useSize, type Size } from "@/hooks/use-size";
import type { Frame, Picture } from "@/services/photo/picture";
import { corner, faded, roadside, size, space } from "@/theme/tokens";
import { paletteStyles } from "@/theme/use-palette";

const CORNERS = [
  ["top", "left"],
  ["top", "right"],
  ["bottom", "left"],
  ["bottom", "right"],
] as const;

/** The frame's least side, as a share of the picture's. */
const LEAST = 0.12;

function movedEdge(frame: Frame, edge: keyof Frame, by: number) {
  const [from, to] = (
    {
      left: [0, frame.right - LEAST],
      top: [0, frame.bottom - LEAST],
      right: [frame.left + LEAST, 1],
      bottom: [frame.top + LEAST, 1],
    } as const
  )[edge];
  return clamp(frame[edge] + by, from, to);
}

interface CropFrameProps {
  picture: Picture;
  frame: Frame;
  maxHeight: number;
  /** Without it, the frame has no handles. */
  onChange?(frame: Frame): void;
}

/** The picker's own crop is always square on iOS, and a browser has none. */
export function CropFrame({ picture, frame, maxHeight, onChange }: CropFrameProps) {
  const styles = useSheet();
  const [room, measure] = useSize();
  const scale = Math.min(room.width / picture.width, maxHeight / picture.height);
  const shown = { width: picture.width * scale, height: picture.height * scale };
  const outline = `M${frame.left * shown.width} ${frame.top * shown.height}H${frame.right * shown.width}V${frame.bottom * shown.height}H${frame.left * shown.width}Z`;
  return (
    <View onLayout={measure} style={styles.room}>
      <View style={shown}>
        <Image aria-hidden source={{ uri: picture.uri }} style={shown} />
        <Svg aria-hidden {...shown} style={StyleSheet.absoluteFill}>
          <Path
            d={`M0 0H${shown.width}V${shown.height}H0Z${outline}`}
            fill={faded(roadside.black, 0.6)}
            fillRule="evenodd"
          />
          <Path d={outline} fill="none" stroke={roadside.white} strokeWidth={2} />
        </Svg>
        {onChange &&
          CORNERS.map((edges) => (
            <Handle
              key={edges.join()}
              edges={edges}
              frame={frame}
              shown={shown}
              onChange={onChange}
            />
          ))}
      </View>
    </View>
  );
}

interface HandleProps {
  edges: (typeof CORNERS)[number];
  frame: Frame;
  shown: Size;
  onChange(frame: Frame): void;
}

function Handle({ edges: [level, upright], frame, shown, onChange }: HandleProps) {
  const styles = useSheet();
  const grip = useRef({ pageX: 0, pageY: 0, frame });

  function hold({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    grip.current = { pageX, pageY, frame };
  }

  function drag({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    const held = grip.current;
    onChange({
      ...held.frame,
      [upright]: movedEdge(held.frame, upright, (pageX - held.pageX) / shown.width),
      [level]: movedEdge(held.frame, level, (pageY - held.pageY) / shown.height),
    });
  }

  return (
    <View
      testID={`crop-${level}-${upright}`}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={hold}
      onResponderMove={drag}
      style={[
        styles.handle,
        { left: frame[upright] * shown.width, top: frame[level] * shown.height },
      ]}
    >
      <View style={styles.knob} />
    </View>
  );
}

const useSheet = paletteStyles((palette) => ({
  room: { alignItems: "center", paddingVertical: space.md, userSelect: "none" },
  handle: {
    position: "absolute",
    alignItems: "center",
    justifyContent: "center",
    width: size.emphatic,
    height: size.emphatic,
    margin: -size.emphatic / 2,
    cursor: "pointer",
    // A phone's browser would otherwise scroll the page.
    touchAction: "none",
  },
  knob: {
    width: space.xl,
    height: space.xl,
    borderRadius: corner.pill,
    borderWidth: 3,
    borderColor: roadside.white,
    backgroundColor: palette.accent,
    boxShadow: palette.accentGlow,
  },
}));
