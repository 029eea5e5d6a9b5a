import { timesOf, type ParkingSession, type ReminderChoice } from "@kvarter/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { Sheet } from "@/components/overlay";
import { useNow } from "@/hooks/use-now";
import { changeStay } from "@/state/stay/actions";
import { useParking } from "@/state/stay/store";
import { ReminderForm } from "./reminder-form";
import { ReminderNotice, useReminderObstacle } from "./reminder-notice";

export function EditReminderSheet({
  session,
  onClose,
}: {
  session: ParkingSession;
  onClose(): void;
}) {
  const { t } = useTranslation(["parking", "common"]);
  const now = useNow();
  const given = useParking(({ reminders }) => reminders);
  const obstacle = useReminderObstacle();
  const [choice, setChoice] = useState<ReminderChoice>(session);
  const off = obstacle === "denied" || obstacle === "undetermined";
  return (
    <Sheet title={t("session.edit")} note={t("reminder.question")} onClose={onClose}>
      {off && <ReminderNotice obstacle={obstacle} />}
      <ReminderForm
        times={timesOf(session)}
        choice={choice}
        now={now}
        given={given}
        silent={off}
        onChange={setChoice}
      />
      <Button
        label={t("common:save")}
        onPress={() => {
          const { leadMinutes, remindAtMoveBy } = choice;
          changeStay(session, { leadMinutes, remindAtMoveBy });
          onClose();
        }}
      />
    </Sheet>
  );
}
