import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { corner, size, space, type ToneName } from "@/theme/tokens";
import { paletteStyles, usePalette } from "@/theme/use-palette";
import { Button } from "./button";
import { Card } from "./card";
import { Icon, IconTile, type IconName } from "./icon";
import { Column } from "./stack";
import { Text } from "./text";
import { Touchable } from "./touchable";

export function Loader({ note }: { note?: string }) {
  const styles = useSheet();
  const { t } = useTranslation();
  return (
    <Column align="center" style={styles.padded}>
      <View style={styles.ring}>
        <ActivityIndicator
          aria-label={note ?? t("loading")}
          color={usePalette().tones.accent.text}
        />
      </View>
      {note ? (
        <Text variant="note" ink="quiet" align="center">
          {note}
        </Text>
      ) : null}
    </Column>
  );
}

interface EmptyCardProps {
  icon: IconName;
  title: string;
  hint: string;
  /** The whole card leads to the remedy. */
  onPress(): void;
}

export function EmptyCard({ icon, title, hint, onPress }: EmptyCardProps) {
  return (
    <Touchable onPress={onPress} style={useSheet().empty}>
      <Icon name={icon} size={28} ink="quiet" />
      <Text weight="semibold" align="center">
        {title}
      </Text>
      <Text variant="note" ink="quiet" align="center">
        {hint}
      </Text>
    </Touchable>
  );
}

interface OutcomeProps {
  tone: ToneName;
  icon: IconName;
  title: string;
  text: string;
  /** Buttons, stacked. */
  children?: ReactNode;
}

export function Outcome({ tone, icon, title, text, children }: OutcomeProps) {
  return (
    <Card style={useSheet().padded}>
      <Column align="center" gap="lg">
        <IconTile large name={icon} tone={tone} />
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
      </Column>
      <Text variant="small" ink="quiet" align="center">
        {text}
      </Text>
      {children ? <Column style={{ marginTop: space.sm }}>{children}</Column> : null}
    </Card>
  );
}

export function FailedLoad(props: { title: string; text: string; onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <Outcome tone="neutral" icon="cloud-offline-outline" title={props.title} text={props.text}>
      <Button look="soft" icon="refresh-outline" label={t("retry")} onPress={props.onRetry} />
    </Outcome>
  );
}

const useSheet = paletteStyles((palette) => ({
  padded: { padding: space.xl },
  ring: {
    width: size.emphatic,
    height: size.emphatic,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.pill,
    borderWidth: 2,
    borderColor: palette.tones.accent.outline,
  },
  empty: {
    alignItems: "center",
    gap: space.sm,
    padding: space.xl,
    borderRadius: corner.card,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: palette.tones.neutral.outline,
    backgroundColor: palette.card,
  },
}));
