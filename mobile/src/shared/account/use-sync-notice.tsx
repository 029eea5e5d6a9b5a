import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/notice";
import { subjectOf, useWriteQueue } from "@/services/write-queue";
import { useHasUnsentChanges, useMustSignInAgain } from "@/state/account/store";
import { retrySync, useSyncFailed } from "@/state/sync/schedule";
import { useHeldNotice } from "./use-held-notice";

/** A page's block about what has not reached the server, or null when all is well. */
export function useSyncNotice() {
  const { t } = useTranslation(["account", "common"]);
  const navigation = useNavigation();
  const mustSignIn = useMustSignInAgain();
  const refused = useWriteQueue((queue) => queue.refused);
  const damaged = useWriteQueue((queue) => queue.damaged);
  const heldNotice = useHeldNotice();
  const unsent = useHasUnsentChanges();
  const outOfReach = useSyncFailed();

  if (mustSignIn) {
    return (
      <Notice
        tone="caution"
        icon="key-outline"
        title={t("signIn.again")}
        note={t("signIn.againNote")}
        action={{ label: t("signIn.title"), onPress: () => navigation.navigate("SignIn", {}) }}
      />
    );
  }
  if (refused) {
    return (
      <Notice
        tone="bad"
        title={t(`sync.refused.${subjectOf(refused)}`)}
        note={t(`sync.refusedNote.${subjectOf(refused)}`)}
        action={{ label: t("sync.seen"), onPress: () => useWriteQueue.setState({ refused: null }) }}
      />
    );
  }
  if (damaged) {
    return (
      <Notice
        tone="bad"
        title={t("sync.damaged")}
        note={t("sync.damagedNote")}
        action={{
          label: t("sync.seen"),
          onPress: () => useWriteQueue.setState({ damaged: false }),
        }}
      />
    );
  }
  if (heldNotice) return heldNotice;
  if (!unsent || !outOfReach) return null;
  return (
    <Notice
      tone="info"
      icon="cloud-offline-outline"
      title={t("sync.waiting")}
      note={t("sync.waitingNote")}
      action={{ label: t("common:retry"), onPress: retrySync }}
    />
  );
}
