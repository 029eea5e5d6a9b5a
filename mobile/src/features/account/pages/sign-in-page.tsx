import { hasPlan } from "@kvarter/core";
import { StackActions } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/notice";
import { Page } from "@/components/page";
import type { PageProps } from "@/navigation/routes";
import { services } from "@/services/services";
import { useAccount, useUser } from "@/state/account/store";
import { SignInCard } from "../components/sign-in-card";

export function SignInPage({ navigation, route }: PageProps<"SignIn">) {
  const { t } = useTranslation(["account", "reports"]);
  const [returning] = useState(useUser() !== null);
  const { next } = route.params;
  const why = next?.name === "Report" ? "reports:signInWhy" : "signIn.why";

  function carryOn() {
    // On a slow line the driver may have left this page before the answer came.
    if (!navigation.isFocused()) return;
    if (next?.name === "Report") return navigation.replace(next.name, next.params);
    const entitled = hasPlan(useAccount.getState().user, services().clock.now());
    // A new driver was promised a free month, both by this page and on the way to it.
    if (!entitled && (next || !returning)) {
      navigation.replace("Paywall", { next, trialUsed: !returning });
    } else if (next) navigation.dispatch(StackActions.replace(next.name, next.params));
    else navigation.goBack();
  }

  return (
    <Page
      back
      title={t(returning ? "signIn.again" : "signIn.title")}
      facts={t(returning ? "signIn.againNote" : why)}
    >
      <SignInCard onSignedIn={carryOn} />
      {returning ? (
        <Notice tone="caution" title={t("signIn.sameEmail")} note={t("signIn.sameEmailNote")} />
      ) : (
        <Notice
          tone="good"
          icon="gift-outline"
          title={t("signIn.freeMonth")}
          note={t("signIn.freeMonthNote")}
        />
      )}
    </Page>
  );
}
