import Svg, { Circle, Path, Rect } from "react-native-svg";
import { usePalette } from "@/theme/use-palette";

/** Kvarter's mark: a parking disc with one quarter filled. */
export function Logo({ side = 40 }: { side?: number }) {
  const { accent, onAccent } = usePalette();
  return (
    <Svg aria-hidden width={side} height={side} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={24} fill={accent} />
      <Circle cx={50} cy={50} r={29} fill="none" stroke={onAccent} strokeWidth={6} />
      <Path
        d="M51 49V31a18 18 0 0 1 18 18z"
        fill={onAccent}
        stroke={onAccent}
        strokeWidth={3}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
