import { useTranslation } from "react-i18next";
import { Card } from "@/components/card";
import { IconTile } from "@/components/icon";
import { Column, Row } from "@/components/stack";
import { Text } from "@/components/text";
import { usePreferences } from "@/services/preferences";
import { useReminderHealth } from "../reconcile";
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
        <Row>
          <IconTile name="notifications-outline" tone={allowed ? "good" : "accent"} />
          <Column fill gap="none">
            <Text weight="semibold">{t(allowed ? "settings.allowed" : "settings.title")}</Text>
            <Text variant="note" ink="quiet">
              {t("settings.note")}
            </Text>
          </Column>
        </Row>
        <LeadPills
          value={usualLead}
          onChange={(leadMinutes) => usePreferences.setState({ leadMinutes })}
        />
      </Card>
      {obstacle && <ReminderNotice obstacle={obstacle} />}
    </Column>
  );
}
