import { useTranslation } from "react-i18next";
import { RoundButton } from "@/components/button";
import { Logo } from "@/components/logo";
import { Row } from "@/components/stack";
import { Text } from "@/components/text";
import { useLanguage } from "@/i18n/language";
import { usePreferences } from "@/services/preferences";
import { space } from "@/theme/tokens";
import { usePalette } from "@/theme/use-palette";

export function WelcomeBar() {
  const { t } = useTranslation("onboarding");
  const language = useLanguage() === "da" ? "en" : "da";
  const theme = usePalette().scheme === "dark" ? "light" : "dark";
  return (
    <Row spread wrap gap="sm" style={{ paddingHorizontal: space.lg }}>
      <Row gap="sm">
        <Logo side={32} />
        <Text variant="title">Kvarter</Text>
      </Row>
      <Row gap="sm">
        <RoundButton
          labelled
          icon="globe-outline"
          label={t("otherLanguage")}
          onPress={() => usePreferences.setState({ language })}
        />
        <RoundButton
          icon={theme === "light" ? "sunny-outline" : "moon-outline"}
          label={t(`switchTo.${theme}`)}
          onPress={() => usePreferences.setState({ theme })}
        />
      </Row>
    </Row>
  );
}
