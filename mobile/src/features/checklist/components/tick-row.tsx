import type { ChecklistKind } from "@kvarter/core";
import { StyleSheet } from "react-native";
import { Icon, IconTile, type IconName } from "@/components/icon";
import { Column } from "@/components/stack";
import { Text } from "@/components/text";
import { Touchable } from "@/components/touchable";
import { useNarrow } from "@/hooks/use-screen-size";
import { TimedText } from "@/shared/stay/timed-text";
import { statusLook } from "@/theme/status-look";
import { space, type ToneName } from "@/theme/tokens";
import type { ItemWords } from "../hooks/use-item-words";

const LOOKS: Record<ChecklistKind, { tone: ToneName; icon: IconName }> = {
  set_disc: { tone: "accent", icon: "time-outline" },
  set_disc_ahead: { tone: "accent", icon: "time-outline" },
  register: { tone: "info", icon: "phone-portrait-outline" },
  pay: statusLook.paid,
  paid_from: statusLook.paid,
  customers: { tone: "caution", icon: "storefront-outline" },
  charging: { tone: "caution", icon: "flash-outline" },
  marked_bays: { tone: "caution", icon: "scan-outline" },
  registration: { tone: "caution", icon: "keypad-outline" },
  price_rises: { tone: "info", icon: "trending-up-outline" },
  check_sign: statusLook.unknown,
  free: { tone: "good", icon: "pricetag-outline" },
  free_until: { tone: "good", icon: "pricetag-outline" },
  free_after: { tone: "good", icon: "pricetag-outline" },
  limit_ends: { tone: "neutral", icon: "hourglass-outline" },
  limit_from: { tone: "caution", icon: "hourglass-outline" },
  move_for_limit: { tone: "caution", icon: "flag-outline" },
  move_for_ban: statusLook.no_parking,
  look_around: { tone: "neutral", icon: "eye-outline" },
};

interface TickRowProps extends ItemWords {
  kind: ChecklistKind;
  ticked: boolean;
  onToggle(): void;
}

export function TickRow({ kind, title, notes, ticked, onToggle }: TickRowProps) {
  const { tone, icon } = LOOKS[kind];
  const narrow = useNarrow();
  return (
    <Touchable role="checkbox" aria-checked={ticked} onPress={onToggle} style={styles.row}>
      {!narrow && <IconTile name={icon} tone={tone} />}
      <Column fill gap="none">
        <TimedText text={title} ink={ticked ? "quiet" : "main"} timeInk={ticked ? "quiet" : tone} />
        {notes.map((note) => (
          <Text key={note} variant="note" ink="quiet">
            {note}
          </Text>
        ))}
      </Column>
      <Icon
        size={28}
        name={ticked ? "checkmark-circle" : "ellipse-outline"}
        ink={ticked ? "good" : "quiet"}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    padding: space.md,
  },
});
