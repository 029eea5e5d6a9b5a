import type { User } from "@kvarter/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "@/components/card";
import { Column, Row } from "@/components/stack";
import { Text } from "@/components/text";
import { useLargeText } from "@/hooks/use-screen-size";
import { corner } from "@/theme/tokens";
import { paletteStyles } from "@/theme/use-palette";

const AVATAR = 64;

export function IdentityCard({ user, badge }: { user: User; badge: ReactNode }) {
  const styles = useSheet();
  const { t } = useTranslation("account");
  const largeText = useLargeText();
  return (
    <Card style={styles.card}>
      <Row gap="lg">
        {!largeText && (
          <View aria-hidden style={styles.avatar}>
            <Text variant="pageTitle" ink="onAccent" maxFontSizeMultiplier={1}>
              {user.email.charAt(0).toUpperCase()}
            </Text>
          </View>
        )}
        <Column fill gap="xs">
          <Text variant="overline" ink="quiet">
            {t("identity")}
          </Text>
          <Text weight="semibold">{user.email}</Text>
          <Row>{badge}</Row>
        </Column>
      </Row>
    </Card>
  );
}

const useSheet = paletteStyles((palette) => ({
  card: { borderColor: palette.tones.accent.outline },
  avatar: {
    width: AVATAR,
    height: AVATAR,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.pill,
    backgroundColor: palette.accent,
  },
}));
