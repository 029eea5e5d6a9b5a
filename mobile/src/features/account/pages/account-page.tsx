import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { LinkCard } from "@/components/link-card";
import { Page } from "@/components/page";
import { Section } from "@/components/section";
import { useSyncNotice } from "@/shared/account/use-sync-notice";
import { useUser } from "@/state/account/store";
import { AppearanceSettings } from "../components/appearance-settings";
import { DeletionCard } from "../components/deletion-card";
import { IdentityCard } from "../components/identity-card";
import { SignInCard } from "../components/sign-in-card";
import { SignOutButton } from "../components/sign-out-button";

interface AccountPageProps {
  planBadge: ReactNode;
  planRow: ReactNode;
  reminderSettings: ReactNode;
}

export function AccountPage({ planBadge, planRow, reminderSettings }: AccountPageProps) {
  const { t } = useTranslation(["account", "about"]);
  const navigation = useNavigation();
  const user = useUser();
  const syncNotice = useSyncNotice();
  return (
    // The key brings the page back to its top when the driver signs in or out.
    <Page key={user?.id} title={t("title")} facts={user ? undefined : t("signIn.why")}>
      {syncNotice}
      {user ? <IdentityCard user={user} badge={planBadge} /> : <SignInCard />}
      {user && <Section overline={t("plan")}>{planRow}</Section>}
      {user && <Section overline={t("notifications")}>{reminderSettings}</Section>}
      <AppearanceSettings />
      <LinkCard
        icon="help-circle-outline"
        title={t("about:title")}
        note={t("about:note")}
        onPress={() => navigation.navigate("About")}
      />
      {user && <SignOutButton />}
      {user && <DeletionCard />}
    </Page>
  );
}
