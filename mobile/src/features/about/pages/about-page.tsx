import Constants from "expo-constants";
import { useTranslation } from "react-i18next";
import { LinkCard } from "@/components/link-card";
import { Logo } from "@/components/logo";
import { Page } from "@/components/page";
import { Section } from "@/components/section";
import { useOpenPublicPage } from "@/hooks/use-open-public-page";
import { DataCredits, OtherCredits } from "../components/credits";
import { Help } from "../components/help";

const PUBLIC_PAGES = [
  { page: "privacy", icon: "shield-checkmark-outline" },
  { page: "delete-account", icon: "person-remove-outline" },
] as const;

export function AboutPage() {
  const { t } = useTranslation("about");
  const open = useOpenPublicPage();
  const version = Constants.expoConfig?.version;
  return (
    <Page back title={t("title")} facts={version && t("version", { version })} aside={<Logo />}>
      <Section overline={t("help.title")}>
        <Help />
      </Section>
      <Section overline={t("yourData")}>
        {PUBLIC_PAGES.map(({ page, icon }) => (
          <LinkCard
            key={page}
            external
            icon={icon}
            title={t(`pages.${page}.title`)}
            note={t(`pages.${page}.note`)}
            onPress={() => open(page)}
          />
        ))}
      </Section>
      <Section overline={t("data.title")}>
        <DataCredits />
      </Section>
      <Section overline={t("credits.title")}>
        <OtherCredits />
      </Section>
    </Page>
  );
}
