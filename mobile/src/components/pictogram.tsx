import type { VehicleSymbol } from "@kvarter/core";
import Svg, { Circle, G, Path, Text } from "react-native-svg";
import { font } from "@/theme/tokens";
import { usePalette } from "@/theme/use-palette";

export const PICTOGRAM = { width: 48, height: 28 };

const CAR =
  "M2 22v-4q0-3 4-3.6l7-1.2 5-5.4q1.3-1.3 3-1.3h11q1.8 0 3 1.4l4.5 5.5 4.5.8q2 .5 2 3V22Z";

/** Seen from the side, facing left. `cut` is painted in the colour of the plate. */
const VEHICLES = {
  car: { body: CAR, cut: "M16.5 13l4-4.3H25V13ZM27 8.7h5.3l3.6 4.3H27Z", wheels: [11.5, 36.5] },
  electric: { body: CAR, cut: "M28 8l-8 7.5h4.5l-2 5.5 8.5-8h-4.7Z", wheels: [11.5, 36.5] },
  van: {
    body: "M3 22v-5q0-2.5 3-3.5l3-1 4.5-7q1-1.5 3-1.5H43q2 0 2 2v16Z",
    cut: "M12 12.5l4-6h5v6Z",
    wheels: [12, 36],
  },
  bus: {
    body: "M1 22V8q0-3 3-3h40q3 0 3 3v14Z",
    cut: "M3 8h6v8H3ZM11 8h7v6h-7ZM20 8h7v6h-7ZM29 8h7v6h-7ZM38 8h7v6h-7Z",
    wheels: [12, 36],
  },
  lorry: {
    body: "M2 22v-8l3-7h9v11.5h32V22ZM16 2h30v15H16Z",
    cut: "M4.8 14l2-5h5v5Z",
    wheels: [9.5, 37],
  },
};

interface Paint {
  ink: string;
  ground: string;
}

function Motorcycle({ ink }: Paint) {
  return (
    <G stroke={ink} strokeWidth={2.4} strokeLinecap="round" strokeLinejoin="round" fill="none">
      <Circle cx={10} cy={20} r={5.6} />
      <Circle cx={38} cy={20} r={5.6} />
      <Path d="M10 20 17 4.5h4M29 20h9" />
      <Path d="M16 11q5-4 10 0l3 1 11-2-8 5-3 5h-7Z" fill={ink} />
    </G>
  );
}

function Wheelchair({ ink }: Paint) {
  return (
    <G stroke={ink} strokeWidth={2.4} strokeLinecap="round" strokeLinejoin="round" fill="none">
      <Circle cx={21} cy={3.5} r={1.5} fill={ink} />
      <Path d="M21.3 8l.7 8.5h8l3.5 8 3-1M22 11.5h6M17.5 12.5a7.2 7.2 0 1 0 10.7 8.5" />
    </G>
  );
}

export function Pictogram({ symbol, ...paint }: Paint & { symbol: VehicleSymbol }) {
  if (symbol === "motorcycle") return <Motorcycle {...paint} />;
  if (symbol === "disabled") return <Wheelchair {...paint} />;
  if (symbol === "taxi") {
    return (
      <Text
        x={24}
        y={21.5}
        textAnchor="middle"
        fontFamily={font.bold}
        fontSize={19}
        fill={paint.ink}
      >
        TAXI
      </Text>
    );
  }
  const { body, cut, wheels } = VEHICLES[symbol];
  return (
    <>
      <Path d={body} fill={paint.ink} />
      <Path d={cut} fill={paint.ground} />
      {wheels.map((cx) => (
        <Circle
          key={cx}
          cx={cx}
          cy={22}
          r={4.7}
          fill={paint.ink}
          stroke={paint.ground}
          strokeWidth={1.4}
        />
      ))}
    </>
  );
}

interface SymbolPictureProps {
  symbol: VehicleSymbol;
  width: number;
  color?: string;
}

export function SymbolPicture({ symbol, width, color }: SymbolPictureProps) {
  const { text, tile } = usePalette();
  const height = (width * PICTOGRAM.height) / PICTOGRAM.width;
  return (
    <Svg
      aria-hidden
      width={width}
      height={height}
      viewBox={`0 0 ${PICTOGRAM.width} ${PICTOGRAM.height}`}
    >
      <Pictogram symbol={symbol} ink={color ?? text.main} ground={tile} />
    </Svg>
  );
}
