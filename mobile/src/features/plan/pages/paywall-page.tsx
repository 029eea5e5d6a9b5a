import { StackActions } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { Divider } from "@/components/card";
import { Notice } from "@/components/notice";
import { Page } from "@/components/page";
import { Outcome } from "@/components/states";
import { Text } from "@/components/text";
import { TileRow } from "@/components/tile-row";
import { toast } from "@/components/toast";
import type { PageProps } from "@/navigation/routes";
import { services } from "@/services/services";
import { useHeldNotice } from "@/shared/account/use-held-notice";
import { useMustSignInAgain } from "@/state/account/store";
import { Benefits } from "../components/benefits";
import { Checkout } from "../components/checkout";
import { PlanBadge } from "../components/plan-badge";
import { PriceLine } from "../components/price-line";
import { TrialCard } from "../components/trial-card";
import { usePlanStage } from "../hooks/use-plan-stage";
import { useStoreOffer } from "../hooks/use-store-offer";

export function PaywallPage({ navigation, route }: PageProps<"Paywall">) {
  const { t } = useTranslation(["plan", "account", "common"]);
  const { billing } = services();
  const { stage } = usePlanStage();
  const mustSignIn = useMustSignInAgain();
  const { offer, askAgain } = useStoreOffer();
  const heldNotice = useHeldNotice();
  const { next, trialUsed } = route.params;

  function carryOn() {
    if (next) navigation.dispatch(StackActions.replace(next.name, next.params));
    else navigation.goBack();
  }

  function welcome() {
    // With nowhere to go on to, this page turns into the welcome.
    if (!next) return;
    toast({ tone: "good", title: t("standing.subscribed") });
    if (navigation.isFocused()) carryOn();
  }

  function mainAction() {
    if (stage === "subscribed") {
      return <Button fill label={t(next ? "carryOn" : "common:done")} onPress={carryOn} />;
    }
    if (stage === "offer" || mustSignIn) {
      return (
        <Button
          fill
          look="emphatic"
          icon={mustSignIn ? "key-outline" : "gift-outline"}
          label={t(mustSignIn ? "account:signIn.again" : "startTrial")}
          onPress={() => navigation.replace("SignIn", { next })}
        />
      );
    }
    if (billing) return <Checkout billing={billing} offer={offer} onSubscribed={welcome} />;
    return <Button fill look="soft" label={t("common:close")} onPress={navigation.goBack} />;
  }

  return (
    <Page back overline={t("overline")} title={t("name")} aside={<PlanBadge />} dock={mainAction()}>
      {trialUsed && stage !== "subscribed" && (
        <Notice
          tone="info"
          icon="gift-outline"
          title={t("account:signIn.trialUsed")}
          note={t("account:signIn.trialUsedNote")}
        />
      )}
      {heldNotice}
      {stage === "subscribed" ? (
        <Outcome
          tone="good"
          icon="checkmark-circle-outline"
          title={t("standing.subscribed")}
          text={t("subscribedText")}
        />
      ) : (
        <TrialCard>
          <Divider />
          {billing ? (
            <PriceLine offer={offer} later={stage === "offer"} onRetry={askAgain} />
          ) : (
            <TileRow
              icon="storefront-outline"
              tone="neutral"
              title={t("notOnSale")}
              note={t("notOnSaleNote")}
            />
          )}
        </TrialCard>
      )}
      <Benefits />
      {stage !== "subscribed" && (
        <Text variant="note" ink="quiet">
          {t("alwaysFree")}
        </Text>
      )}
    </Page>
  );
}
