import { useBlocker } from "@tanstack/react-router";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { Dialog } from "@/components/dialog";

const always = () => true;

/** While it is rendered, leaving the page asks first. */
export function LeaveGuard() {
  const { t } = useTranslation("record");
  const blocker = useBlocker({ shouldBlockFn: always, withResolver: true });
  if (blocker.status !== "blocked") return null;
  return (
    <Dialog
      title={t("leave.title")}
      about={t("leave.about")}
      closeLabel={t("leave.stay")}
      onClose={blocker.reset}
      actions={
        <Button kind="danger" onClick={blocker.proceed}>
          {t("leave.go")}
        </Button>
      }
    />
  );
}
