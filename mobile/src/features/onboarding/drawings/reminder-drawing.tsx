import { useTranslation } from "react-i18next";
import { Circle, G, Path, Rect, Text } from "react-native-svg";
import { font, roadside, typeface } from "@/theme/tokens";
import { usePalette } from "@/theme/use-palette";
import { Plane } from "./isometric";
import { ASPHALT, Car, Diorama, PAINT, RoadMarks, SIDE, Tree } from "./town";

/** A car in a two-hour bay, and the reminder that comes before its time is up. */
export function ReminderDrawing() {
  const { outline, shape } = usePalette().tones.caution;
  const ground = (
    <>
      <Rect x={8} y={8} width={156} height={28} rx={6} fill={PAINT.good.outline} />
      <Rect y={54} width={SIDE} height={102} fill={ASPHALT} />
      <RoadMarks d="M5 134H170" />
      <Rect
        x={40}
        y={60}
        width={110}
        height={54}
        rx={6}
        fill={outline}
        stroke={shape}
        strokeWidth={1.5}
      />
    </>
  );
  return (
    <Diorama ground={ground}>
      {[62, 106, 148].map((x) => (
        <Tree key={x} x={x} y={22} />
      ))}
      <ParkingSign />
      <Car x={55} y={105} scale={1.8} color={PAINT.accent.shape} />
      <Banner />
    </Diorama>
  );
}

function ParkingSign() {
  const plate = { x: -17, width: 34, rx: 3, fill: roadside.blue, stroke: roadside.white };
  const lettering = { textAnchor: "middle", fontFamily: font.bold, fill: roadside.white } as const;
  return (
    <Plane axes="upright" x={10} y={84}>
      <Rect x={-1.5} y={-40} width={3} height={40} rx={1.5} fill={roadside.pole} />
      <Rect {...plate} y={-76} height={30} />
      <Text {...lettering} y={-52.5} fontSize={24}>
        P
      </Text>
      <Rect {...plate} y={-44} height={13} />
      <Text {...lettering} y={-34.7} fontSize={8}>
        2 timer
      </Text>
    </Plane>
  );
}

function Banner() {
  const { t } = useTranslation("onboarding");
  const { card, firmOutline, text, tones } = usePalette();
  const ring = { fill: "none", strokeWidth: 5, strokeLinecap: "round" } as const;
  return (
    <G transform="translate(40 6)">
      <Rect width={240} height={60} rx={16} fill={card} stroke={firmOutline} />
      <Circle {...ring} cx={32} cy={30} r={15} stroke={firmOutline} />
      <Path {...ring} d="M32 15a15 15 0 0 1 15 15" stroke={tones.caution.shape} />
      <Text
        x={62}
        y={27}
        fontFamily={font.semibold}
        fontSize={typeface.small.fontSize}
        fill={text.main}
      >
        {t("reminders.sampleTitle")}
      </Text>
      <Text
        x={62}
        y={45}
        fontFamily={font.regular}
        fontSize={typeface.note.fontSize}
        fill={text.quiet}
      >
        {t("reminders.sampleText")}
      </Text>
    </G>
  );
}
