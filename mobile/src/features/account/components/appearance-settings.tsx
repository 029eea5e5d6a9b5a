import { useTranslation } from "react-i18next";
import { Card, Divider } from "@/components/card";
import { PillField } from "@/components/pill-field";
import { Section } from "@/components/section";
import { usePreferences } from "@/services/preferences";

export function AppearanceSettings() {
  const { t } = useTranslation("account");
  const { theme, language } = usePreferences();
  return (
    <Section overline={t("appearance.title")}>
      <Card>
        <PillField<typeof theme>
          label={t("appearance.theme")}
          value={theme}
          onChange={(choice) => usePreferences.setState({ theme: choice })}
          choices={[
            { value: "system", label: t("appearance.system") },
            { value: "dark", label: t("appearance.dark"), icon: "moon-outline" },
            { value: "light", label: t("appearance.light"), icon: "sunny-outline" },
          ]}
        />
        <Divider />
        <PillField<typeof language>
          label={t("appearance.language")}
          value={language}
          onChange={(choice) => usePreferences.setState({ language: choice })}
          choices={[
            { value: "system", label: t("appearance.system") },
            { value: "en", label: "English" },
            { value: "da", label: "Dansk" },
          ]}
        />
      </Card>
    </Section>
  );
}
