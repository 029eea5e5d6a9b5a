import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { Notice } from "@/components/notice";
import { QuestionDialog } from "@/components/overlay";
import { toast } from "@/components/toast";
import { useWriteQueue } from "@/services/write-queue";
import { signOut } from "@/state/account/sign-out";
import { useHasUnsentChanges } from "@/state/account/store";

export function SignOutButton() {
  const { t } = useTranslation("account");
  const unsent = useHasUnsentChanges();
  const needPlan = useWriteQueue(({ held }) => held.length > 0);
  const [asking, setAsking] = useState(false);

  async function leave() {
    await signOut();
    toast({ tone: "info", title: t("signOut.done") });
  }

  return (
    <>
      <Button
        look="soft"
        icon="log-out-outline"
        label={t("signOut.action")}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <QuestionDialog
          title={t("signOut.question")}
          text={t("signOut.text")}
          confirmLabel={t("signOut.confirm")}
          destructive={unsent}
          onConfirm={leave}
          onClose={() => setAsking(false)}
        >
          {unsent && (
            <Notice
              tone="caution"
              title={t("signOut.unsent")}
              note={t(needPlan ? "signOut.heldNote" : "signOut.unsentNote")}
            />
          )}
        </QuestionDialog>
      )}
    </>
  );
}
