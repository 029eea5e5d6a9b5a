import { corner, space, type ToneName } from "@/theme/tokens";
import { usePalette } from "@/theme/use-palette";
import { Icon, type IconName } from "./icon";
import { Row } from "./stack";
import { Text } from "./text";

export function Badge({ label, tone, icon }: { label: string; tone: ToneName; icon?: IconName }) {
  const { card, tones } = usePalette();
  return (
    // The tint lies on a card fill, so that the text keeps its contrast on any background.
    <Row style={{ borderRadius: corner.pill, backgroundColor: card, maxWidth: "100%" }}>
      <Row
        gap="xs"
        style={{
          flexShrink: 1,
          minHeight: 28,
          paddingHorizontal: space.md,
          paddingVertical: space.xs,
          borderRadius: corner.pill,
          borderWidth: 1,
          borderColor: tones[tone].outline,
          backgroundColor: tones[tone].fill,
        }}
      >
        {icon && <Icon name={icon} size={14} ink={tone} />}
        <Text variant="overline" weight="bold" ink={tone}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}
