import { useTranslation } from "react-i18next";
import { Page } from "@/components/page";
import { Section } from "@/components/section";
import { Text } from "@/components/text";
import { ReminderSettings } from "@/features/parking/components/reminder-settings";
import { PlanRow } from "@/features/plan/components/plan-row";
import { AppearanceSettings } from "../components/appearance-settings";
import { DeletionCard } from "../components/deletion-card";
import { IdentityCard } from "../components/identity-card";
import { SignInCard } from "../components/sign-in-card";
import { SignOutButton } from "../components/sign-out-button";
import { useSyncNotice } from "../hooks/use-sync-notice";
import { useUser } from "../store";

export function AccountPage() {
  const { t } = useTranslation("account");
  const user = useUser();
  const syncNotice = useSyncNotice();
  return (
    // The key brings the page back to its top when the driver signs in or out.
    <Page key={user?.id} title={t("title")} facts={user ? undefined : t("signIn.why")}>
      {syncNotice}
      {user ? <IdentityCard user={user} /> : <SignInCard />}
      {user && (
        <Section overline={t("plan")}>
          <PlanRow />
        </Section>
      )}
      {user && (
        <Section overline={t("notifications")}>
          <ReminderSettings />
        </Section>
      )}
      <AppearanceSettings />
      <Section overline={t("credits.title")}>
        <Text variant="note" ink="quiet">
          {t("credits.text")}
        </Text>
      </Section>
      {user && <SignOutButton />}
      {user && <DeletionCard />}
    </Page>
  );
}
