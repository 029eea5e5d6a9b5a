import { mapValues } from "es-toolkit/object";
import { Pressable, View } from "react-native";
import { corner, size, space, type ToneName } from "@/theme/tokens";
import { paletteStyles } from "@/theme/use-palette";
import { Icon, type IconName } from "./icon";
import { Column, Row } from "./stack";
import { useShieldedPress } from "./tap-shield";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface NoticeProps {
  tone: ToneName;
  icon?: IconName;
  title: string;
  note?: string;
  action?: { label: string; onPress(): void };
}

const useTints = paletteStyles(({ tones }) =>
  mapValues(tones, ({ wash, outline }) => ({ backgroundColor: wash, borderColor: outline })),
);

/** Opaque, so that it can also float over the map. */
export function Notice({ tone, icon = "alert-circle-outline", title, note, action }: NoticeProps) {
  const styles = useSheet();
  return (
    <View role={tone === "bad" ? "alert" : undefined} style={styles.backing}>
      <Row align="flex-start" style={[styles.notice, useTints()[tone]]}>
        <Icon name={icon} ink={tone} />
        <Column fill gap="xs">
          <Text variant="small" weight="semibold" ink={tone}>
            {title}
          </Text>
          {note ? (
            <Text variant="note" ink="second">
              {note}
            </Text>
          ) : null}
          {action && (
            <Touchable aria-label={action.label} onPress={action.onPress} style={styles.action}>
              <Text variant="small" weight="semibold">
                {action.label}
              </Text>
              <Icon name="chevron-forward" size={16} />
            </Touchable>
          )}
        </Column>
      </Row>
    </View>
  );
}

interface NoticeLineProps extends Pick<NoticeProps, "tone" | "icon"> {
  /** In the tone's colour, before the text. */
  lead?: string;
  text: string;
  onPress?(): void;
}

/** A notice of one line, for the zone card. */
export function NoticeLine({
  tone,
  icon = "alert-circle-outline",
  lead,
  text,
  onPress,
}: NoticeLineProps) {
  const styles = useSheet();
  const style = [styles.line, useTints()[tone]];
  const press = useShieldedPress(onPress);
  const rest = lead ? ` · ${text}` : text;
  const content = (
    <>
      <Icon name={icon} size={18} ink={tone} />
      <Text variant="note" weight="medium" style={styles.lineText}>
        {lead ? (
          <Text variant="note" weight="semibold" ink={tone}>
            {lead}
          </Text>
        ) : null}
        {rest}
      </Text>
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  // A line comes or goes with most taps on the map, and a Touchable's spring is slow to set up.
  return (
    <Pressable
      role="button"
      aria-label={(lead ?? "") + rest}
      onPress={press}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    >
      {content}
      <Icon name="chevron-forward" size={16} />
    </Pressable>
  );
}

const useSheet = paletteStyles((palette) => ({
  backing: { borderRadius: corner.card, backgroundColor: palette.card },
  notice: { padding: space.lg, borderRadius: corner.card, borderWidth: 1 },
  action: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    minHeight: size.touch,
    marginTop: -space.xs,
    marginBottom: -space.md,
  },
  line: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    minHeight: size.touch,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: corner.control,
    borderWidth: 1,
  },
  lineText: { flex: 1 },
  pressed: { opacity: 0.7 },
}));
