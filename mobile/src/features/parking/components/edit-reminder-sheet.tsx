import { aimAhead, planReminder, timesOf } from "@kvarter/core";
import type { ParkingSession, ReminderChoice } from "@kvarter/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { Sheet } from "@/components/overlay";
import { useNow } from "@/hooks/use-now";
import { changeReminder } from "@/state/stay/actions";
import { useParking } from "@/state/stay/store";
import { ReminderForm } from "./reminder-form";

export function EditReminderSheet({
  session,
  onClose,
}: {
  session: ParkingSession;
  onClose(): void;
}) {
  const { t } = useTranslation(["parking", "common"]);
  const now = useNow();
  const setFor = useParking(({ reminder }) => reminder?.fireAt);
  const [wanted, setWanted] = useState<ReminderChoice>(session);
  const times = timesOf(session);
  const choice = aimAhead(times, wanted, now);
  const planned = planReminder(times, choice);
  if (!planned) return null;
  return (
    <Sheet title={t("session.edit")} note={t("reminder.question")} onClose={onClose}>
      <ReminderForm
        times={times}
        choice={choice}
        planned={planned}
        now={now}
        spent={planned.fireAt === setFor && setFor <= now}
        onChange={setWanted}
      />
      <Button
        label={t("common:save")}
        onPress={() => {
          changeReminder(session, choice);
          onClose();
        }}
      />
    </Sheet>
  );
}
