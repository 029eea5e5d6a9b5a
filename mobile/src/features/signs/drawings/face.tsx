import type { SignFace } from "@kvarter/core";
import Svg, { Circle, G, Path, Rect, Text } from "react-native-svg";
import { font, roadside } from "@/theme/tokens";

/** A face is drawn in a square of this side, with the origin at the middle of its top edge. */
export const FACE_SIDE = 100;

export const LETTERING = { textAnchor: "middle", fontFamily: font.semibold } as const;

const EDGE = { stroke: roadside.pole, strokeWidth: 1 };

function LetterP({ ground }: { ground: string }) {
  return (
    <>
      <Rect x={-49} y={1} width={98} height={98} rx={10} fill={roadside.white} {...EDGE} />
      <Rect x={-45.5} y={4.5} width={91} height={91} rx={7} fill={ground} />
      <Path
        d="M-21 18H4a20.5 20.5 0 0 1 0 41H-7.5V82H-21ZM-7.5 30V47H3a8.5 8.5 0 0 0 0-17Z"
        fill={roadside.white}
        fillRule="evenodd"
      />
    </>
  );
}

function Roundel({ crossed }: { crossed: boolean }) {
  return (
    <>
      <Circle cy={50} r={49} fill={roadside.white} {...EDGE} />
      <Circle cy={50} r={41} fill={roadside.blue} stroke={roadside.red} strokeWidth={12.5} />
      <Path
        d={`M-28 22 28 78${crossed ? "M28 22-28 78" : ""}`}
        stroke={roadside.red}
        strokeWidth={10}
      />
    </>
  );
}

interface BoardProps {
  width: number;
  height: number;
  dark?: boolean;
}

/** Sheet metal with a painted rim. */
export function Board({ width, height, dark }: BoardProps) {
  const inset = (by: number) => ({
    x: by - width / 2,
    y: by,
    width: width - 2 * by,
    height: height - 2 * by,
    rx: 9 - by,
  });
  return (
    <>
      <Rect {...inset(0.5)} fill={dark ? roadside.black : roadside.white} {...EDGE} />
      <Rect
        {...inset(4)}
        fill="none"
        stroke={dark ? roadside.white : roadside.black}
        strokeWidth={1.8}
      />
    </>
  );
}

/** A zone's face is the P that stands on its board. */
export function Face({ face }: { face: SignFace }) {
  if (face === "no_parking" || face === "no_stopping")
    return <Roundel crossed={face === "no_stopping"} />;
  return <LetterP ground={face === "private" ? roadside.black : roadside.blue} />;
}

export function FacePicture({ face, side }: { face: SignFace; side: number }) {
  return (
    <Svg aria-hidden width={side} height={side} viewBox="-50 0 100 100">
      {face === "zone" ? (
        <>
          <Board width={88} height={FACE_SIDE} />
          <G transform="translate(0 10) scale(0.54)">
            <Face face={face} />
          </G>
          <Text {...LETTERING} y={87} fontSize={26} fill={roadside.black}>
            Zone
          </Text>
        </>
      ) : (
        <Face face={face} />
      )}
    </Svg>
  );
}
