import { Circle, Path, Rect, Text } from "react-native-svg";
import { usePhrases } from "@/hooks/use-phrases";
import { font, roadside, typeface, type ToneName } from "@/theme/tokens";
import { usePalette } from "@/theme/use-palette";
import { Plane } from "./isometric";
import { ASPHALT, Car, Diorama, House, PAINT, RoadMarks, SIDE, Tree } from "./town";

const ZONES = [
  { tone: "info", x: 104, y: 7 },
  { tone: "caution", x: 7, y: 104 },
  { tone: "good", x: 104, y: 104 },
] as const;

/** A crossroads whose corners are a paid, a time-limited and a free zone. */
export function ZonesDrawing() {
  const { accent, tones } = usePalette();
  const phrases = usePhrases();
  const ground = (
    <>
      <Path d={`M0 86H${SIDE}M86 0V${SIDE}`} stroke={ASPHALT} strokeWidth={24} />
      <RoadMarks d="M6 86H70M103 86H168M86 6V70M86 103V168" />
      {ZONES.map(({ tone, ...corner }) => (
        <Rect
          key={tone}
          {...corner}
          width={61}
          height={61}
          rx={7}
          fill={tones[tone].outline}
          stroke={tones[tone].shape}
          strokeWidth={1.5}
        />
      ))}
    </>
  );
  return (
    <Diorama ground={ground}>
      <House x={12} y={36} storeys={6} color={accent} />
      <House x={38} y={36} storeys={5} color={PAINT.accent.shape} />
      <House x={12} y={66} storeys={4} color={PAINT.accent.shape} />
      <House x={38} y={66} storeys={3} color={accent} />
      <Car x={122} y={30} scale={0.7} color={PAINT.info.shape} />
      <Car x={122} y={58} scale={0.7} color={roadside.white} />
      <Car x={22} y={128} scale={0.7} color={roadside.white} />
      <Car x={22} y={156} scale={0.7} color={PAINT.caution.shape} />
      <Tree x={156} y={114} />
      <Tree x={114} y={156} />
      <Car x={128} y={150} scale={0.7} color={roadside.white} />
      <Tag x={136} y={30} z={24} tone="info" text={phrases.hourlyPrice(45)} />
      <Tag x={30} y={136} z={24} tone="caution" text={phrases.duration(180)} />
      <Tag x={138} y={138} z={20} tone="good" text={phrases.names.zoneKind.free} />
    </Diorama>
  );
}

function Tag({
  tone,
  text,
  ...point
}: Record<"x" | "y" | "z", number> & { tone: ToneName; text: string }) {
  const { card, tones } = usePalette();
  const { shape, text: ink } = tones[tone];
  const width = text.length * 7 + 22;
  return (
    <Plane axes="upright" {...point}>
      <Path d="M0 0v-18" stroke={shape} strokeWidth={1.5} />
      <Circle r={2.5} fill={shape} />
      <Rect
        x={-width / 2}
        y={-46}
        width={width}
        height={28}
        rx={14}
        fill={card}
        stroke={shape}
        strokeWidth={1.5}
      />
      <Text
        y={-27.5}
        textAnchor="middle"
        fontFamily={font.bold}
        fontSize={typeface.note.fontSize}
        fill={ink}
      >
        {text}
      </Text>
    </Plane>
  );
}
