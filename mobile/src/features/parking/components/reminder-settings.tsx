import { useTranslation } from "react-i18next";
import { Card } from "@/components/card";
import { Column } from "@/components/stack";
import { TileRow } from "@/components/tile-row";
import { usePreferences } from "@/services/preferences";
import { useReminderHealth } from "@/state/stay/reminder";
import { LeadPills } from "./lead-pills";
import { ReminderNotice, useReminderObstacle } from "./reminder-notice";

export function ReminderSettings() {
  const { t } = useTranslation("parking");
  const obstacle = useReminderObstacle();
  const allowed = useReminderHealth(({ permission }) => permission === "granted");
  const usualLead = usePreferences(({ leadMinutes }) => leadMinutes);
  return (
    <Column>
      <Card>
        <TileRow
          icon="notifications-outline"
          tone={allowed ? "good" : "accent"}
          title={t(allowed ? "settings.allowed" : "settings.title")}
          note={t("settings.note")}
        />
        <LeadPills
          value={usualLead}
          onChange={(leadMinutes) => usePreferences.setState({ leadMinutes })}
        />
      </Card>
      {obstacle && <ReminderNotice obstacle={obstacle} />}
    </Column>
  );
}
