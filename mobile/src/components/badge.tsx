import { mapValues } from "es-toolkit/object";
import { memo } from "react";
import { corner, space, type ToneName } from "@/theme/tokens";
import { paletteStyles } from "@/theme/use-palette";
import { Icon, type IconName } from "./icon";
import { Row } from "./stack";
import { Text } from "./text";

interface BadgeProps {
  label: string;
  tone: ToneName;
  icon?: IconName;
}

export const Badge = memo(function Badge({ label, tone, icon }: BadgeProps) {
  const styles = useSheet();
  return (
    <Row style={styles.backing}>
      <Row gap="xs" style={[styles.badge, styles[tone]]}>
        {icon && <Icon name={icon} size={14} ink={tone} />}
        <Text variant="overline" weight="bold" ink={tone}>
          {label}
        </Text>
      </Row>
    </Row>
  );
});

const useSheet = paletteStyles(({ card, tones }) => ({
  // The tint lies on a card fill, so that the text keeps its contrast on any background.
  backing: { borderRadius: corner.pill, backgroundColor: card, maxWidth: "100%" },
  badge: {
    flexShrink: 1,
    minHeight: 28,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: corner.pill,
    borderWidth: 1,
  },
  ...mapValues(tones, ({ fill, outline }) => ({ backgroundColor: fill, borderColor: outline })),
}));
