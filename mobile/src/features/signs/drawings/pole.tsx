import type { PostedSign } from "@kvarter/core";
import type { PhotographedSign } from "@kvarter/core/photo";
import { useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, G, LinearGradient, Rect, Stop, Text } from "react-native-svg";
import { roadside } from "@/theme/tokens";
import { usePalette } from "@/theme/use-palette";
import { Board, FACE_SIDE, Face, LETTERING } from "./face";
import { PICTOGRAM, Pictogram } from "@/components/pictogram";
import { PLATE_WIDTH, layOutPlate, type PlateRow } from "./plate-layout";

const WIDTH = PLATE_WIDTH + 20;
const LEAST_HEIGHT = 190;
const LEAST_READABLE_SCALE = 0.8;
const BARE_POLE = 16;
const GAP = 4;
const PADDING = 10;
const ZONE = { faceScale: 0.66, wordHeight: 30 };
/** Runs out of the picture, however tall its frame is. */
const POLE = { x: -5, y: 8, width: 10, height: 4000, rx: 3 };

function Row({ row, dark }: { row: PlateRow; dark: boolean }) {
  const [ink, ground] = dark ? [roadside.white, roadside.black] : [roadside.black, roadside.white];
  if ("symbols" in row) {
    return row.symbols.map((symbol, at) => {
      const left = (at - row.symbols.length / 2) * (PICTOGRAM.width + GAP) + GAP / 2;
      return (
        <G key={symbol} transform={`translate(${left} ${row.top + 1})`}>
          <Pictogram symbol={symbol} ink={ink} ground={ground} />
        </G>
      );
    });
  }
  const { text, fontSize, red, top } = row;
  return (
    <>
      {red && dark && (
        <Rect x={-53} y={top + 1.5} width={106} height={fontSize} rx={3} fill={ink} />
      )}
      <Text
        {...LETTERING}
        y={top + fontSize * 0.93}
        fontSize={fontSize}
        fill={red ? roadside.red : ink}
      >
        {text}
      </Text>
    </>
  );
}

/** A zone has its face, its terms and the word "Zone" on one board. Others have a plate beneath. */
function layOutSign(sign: PostedSign, whole: boolean) {
  const { rows, height } = layOutPlate(sign, whole);
  if (sign.face === "zone") {
    const rowsTop = PADDING + FACE_SIDE * ZONE.faceScale + GAP;
    return { rows, rowsTop, boardTop: 0, height: rowsTop + height + ZONE.wordHeight + PADDING };
  }
  const boardTop = FACE_SIDE + GAP;
  const rowsTop = boardTop + PADDING;
  return { rows, rowsTop, boardTop, height: height ? rowsTop + height + PADDING : FACE_SIDE };
}

type Mounted = ReturnType<typeof layOutSign> &
  Pick<PhotographedSign, "face" | "faceUnread"> & { top: number };

function MountedSign({ face, faceUnread, top, height, rows, rowsTop, boardTop }: Mounted) {
  const zone = face === "zone";
  const dark = face === "private";
  return (
    <G transform={`translate(0 ${top})`}>
      {height > boardTop && (
        <G transform={`translate(0 ${boardTop})`}>
          <Board width={PLATE_WIDTH} height={height - boardTop} dark={dark} />
        </G>
      )}
      <G transform={zone ? `translate(0 ${PADDING}) scale(${ZONE.faceScale})` : "scale(1)"}>
        {faceUnread ? <Vacancy top={0} /> : <Face face={face} />}
      </G>
      <G transform={`translate(0 ${rowsTop})`}>
        {rows.map((row) => (
          <Row key={row.top} row={row} dark={dark} />
        ))}
      </G>
      {zone && (
        <Text {...LETTERING} y={height - PADDING - GAP} fontSize={28} fill={roadside.black}>
          Zone
        </Text>
      )}
    </G>
  );
}

function Vacancy({ top }: { top: number }) {
  const { card, tones } = usePalette();
  return (
    <G transform={`translate(0 ${top})`}>
      <Rect
        x={1 - FACE_SIDE / 2}
        y={1}
        width={FACE_SIDE - 2}
        height={FACE_SIDE - 2}
        rx={10}
        fill={card}
        stroke={tones.accent.shape}
        strokeWidth={2}
        strokeDasharray={[7, 6]}
      />
      <Text {...LETTERING} y={67} fontSize={48} fill={tones.accent.text}>
        ?
      </Text>
    </G>
  );
}

interface PoleProps {
  signs: PhotographedSign[];
  /** Leaves room at the bottom for the sign that is being picked. */
  vacant?: boolean;
  /** Draws every line, and makes its parent tall enough for them to be read. */
  whole?: boolean;
}

/** Fills its parent. */
export function Pole({ signs, vacant, whole = false }: PoleProps) {
  const sheen = useId();
  const mounted: Mounted[] = [];
  let top = BARE_POLE;
  for (const sign of signs) {
    const layout = layOutSign(sign, whole);
    mounted.push({ ...layout, face: sign.face, faceUnread: sign.faceUnread, top });
    top += layout.height + 2 * GAP;
  }
  const height = Math.max(LEAST_HEIGHT, top + (vacant ? FACE_SIDE : 0) + PADDING);
  return (
    <>
      {whole && <View style={{ height: height * LEAST_READABLE_SCALE }} />}
      <Svg
        aria-hidden
        width="100%"
        height="100%"
        viewBox={`${-WIDTH / 2} 0 ${WIDTH} ${height}`}
        preserveAspectRatio="xMidYMin meet"
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <LinearGradient id={sheen}>
            <Stop offset="0" stopColor={roadside.white} stopOpacity={0} />
            <Stop offset="0.35" stopColor={roadside.white} stopOpacity={0.6} />
            <Stop offset="1" stopColor={roadside.white} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect {...POLE} fill={roadside.pole} />
        <Rect {...POLE} fill={`url(#${sheen})`} />
        {mounted.map((sign, at) => (
          <MountedSign key={at} {...sign} />
        ))}
        {vacant && <Vacancy top={top} />}
      </Svg>
    </>
  );
}
