import { LEAD_MINUTES, type LeadMinutes } from "@kvarter/core";
import { useTranslation } from "react-i18next";
import { ChoicePills } from "@/components/choice-pills";
import { usePhrases } from "@/features/place/hooks/use-phrases";

export function LeadPills(props: { value: LeadMinutes; onChange(lead: LeadMinutes): void }) {
  const { t } = useTranslation("parking");
  const { shortDuration } = usePhrases();
  const choices = LEAD_MINUTES.map((value) => ({ value, label: shortDuration(value) }));
  return <ChoicePills label={t("reminder.lead")} choices={choices} {...props} />;
}
