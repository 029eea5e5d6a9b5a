import Ionicons from "@expo/vector-icons/Ionicons";
import type { VehicleSymbol } from "@kvarter/core";
import { memo } from "react";
import { View } from "react-native";
import { corner, size as sizes, type ToneName } from "@/theme/tokens";
import { usePalette } from "@/theme/use-palette";
import { SymbolPicture } from "./pictogram";
import { useInk, type Ink } from "./text";

/** Ionicons has no van or motorcycle, so vehicles are drawn as on road signs. */
export type IconName = keyof typeof Ionicons.glyphMap | { vehicle: VehicleSymbol };

const VEHICLE_WIDTH = 1.5;

/** Icons are decoration: the text or control beside them carries the meaning. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  ink = "main",
}: {
  name: IconName;
  size?: number;
  ink?: Ink;
}) {
  const color = useInk(ink);
  if (typeof name === "string")
    return <Ionicons aria-hidden name={name} size={size} color={color} />;
  return <SymbolPicture symbol={name.vehicle} width={size * VEHICLE_WIDTH} color={color} />;
});

interface IconTileProps {
  name: IconName;
  tone?: ToneName;
  large?: boolean;
}

export function IconTile({ name, tone = "accent", large }: IconTileProps) {
  const { fill, outline } = usePalette().tones[tone];
  const side = large ? 88 : sizes.tile;
  return (
    <View
      style={{
        width: side,
        height: side,
        borderRadius: large ? corner.hero : corner.control,
        borderWidth: 1,
        borderColor: outline,
        backgroundColor: fill,
        alignItems: "center",
        justifyContent: "center",
      }}
    >
      <Icon name={name} size={large ? 48 : 20} ink={tone} />
    </View>
  );
}
