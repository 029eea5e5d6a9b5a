import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { Notice } from "@/components/notice";
import { QuestionDialog } from "@/components/overlay";
import { TileRow } from "@/components/tile-row";
import { toast } from "@/components/toast";
import { deleteAccount } from "@/state/account/sign-out";
import { useMustSignInAgain, useToken, useUser } from "@/state/account/store";

export function DeletionCard() {
  const { t } = useTranslation("account");
  const navigation = useNavigation();
  const subscribed = useUser()?.planStatus === "active";
  const mustSignIn = useMustSignInAgain();
  const [step, setStep] = useState<"asking" | "deleting" | "unconfirmed" | null>(null);

  async function erase() {
    setStep("deleting");
    if (await deleteAccount()) return toast({ tone: "good", title: t("deletion.done") });
    if (useToken.getState().token) return setStep("unconfirmed");
    // The sign-in page has taken the dialog's place.
    toast({ tone: "bad", title: t("deletion.unconfirmed") });
  }

  return (
    <Card>
      <TileRow
        icon="trash-outline"
        tone="bad"
        title={t("deletion.title")}
        note={t("deletion.note")}
      />
      <Button
        look="outline"
        label={t("deletion.action")}
        onPress={() => (mustSignIn ? navigation.navigate("SignIn", {}) : setStep("asking"))}
      />
      {step && (
        <QuestionDialog
          destructive
          title={t("deletion.question")}
          text={t("deletion.text")}
          confirmLabel={t("deletion.confirm")}
          busy={step === "deleting"}
          onConfirm={erase}
          onClose={() => setStep(null)}
        >
          {subscribed && (
            <Notice tone="caution" title={t("deletion.store")} note={t("deletion.storeNote")} />
          )}
          {step === "unconfirmed" && (
            <Notice
              tone="bad"
              title={t("deletion.unconfirmed")}
              note={t("deletion.unconfirmedNote")}
            />
          )}
        </QuestionDialog>
      )}
    </Card>
  );
}
