import { Circle, Path, Rect } from "react-native-svg";
import { roadside } from "@/theme/tokens";
import { usePalette } from "@/theme/use-palette";
import { Plane } from "./isometric";
import { ASPHALT, Car, Diorama, House, PAINT, RoadMarks, SIDE, Tree } from "./town";

const QUAYSIDE = [
  { storeys: 4, color: PAINT.info.shape },
  { storeys: 5, color: roadside.yellow },
  { storeys: 4, color: PAINT.bad.shape },
  { storeys: 5, color: PAINT.accent.shape },
  { storeys: 4, color: PAINT.caution.shape },
  { storeys: 3, color: PAINT.good.shape },
];

/** A car on a quay, found by the pin above it. */
export function LocationDrawing() {
  const { accent, onAccent, tones } = usePalette();
  const ground = (
    <>
      <Rect y={46} width={SIDE} height={76} fill={ASPHALT} />
      <RoadMarks d="M5 70H170" />
      <Path
        d={`M0 142H${SIDE}v18q0 12-12 12H12q-12 0-12-12z`}
        fill={PAINT.info.shape}
        opacity={0.55}
      />
      <Path
        d="M16 152h16M44 162h22M84 151h14M112 161h18M142 153h16"
        stroke={roadside.white}
        strokeWidth={1.4}
        strokeLinecap="round"
        opacity={0.7}
      />
      {[46, 34].map((r) => (
        <Circle
          key={r}
          cx={84}
          cy={94}
          r={r}
          fill={accent}
          fillOpacity={0.25}
          stroke={tones.accent.shape}
        />
      ))}
    </>
  );
  return (
    <Diorama ground={ground}>
      {QUAYSIDE.map((house, index) => (
        <House key={house.color} x={8 + index * 26} y={34} {...house} />
      ))}
      <Tree x={14} y={132} />
      <Car x={59} y={106} scale={1.15} color={roadside.white} />
      <Tree x={158} y={132} />
      <Plane axes="upright" x={78} y={94} z={27}>
        <Path
          d="M0 0C-6-9-19-19-19-33a19 19 0 0 1 38 0C19-19 6-9 0 0z"
          fill={accent}
          stroke={onAccent}
          strokeWidth={3}
          strokeLinejoin="round"
        />
        <Circle cy={-33} r={7} fill={onAccent} />
      </Plane>
    </Diorama>
  );
}
