import { LEAD_MINUTES, type LeadMinutes } from "@kvarter/core";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Pill } from "@/components/choice-pills";
import { Row } from "@/components/stack";
import { usePhrases } from "@/hooks/use-phrases";
import { space } from "@/theme/tokens";

/** The four share one row, also on the narrowest phone. */
export function LeadPills(props: { value: LeadMinutes; onChange(lead: LeadMinutes): void }) {
  const { t } = useTranslation("parking");
  const { shortDuration } = usePhrases();
  return (
    <Row role="radiogroup" aria-label={t("reminder.lead")} gap="sm" wrap>
      {LEAD_MINUTES.map((lead) => (
        <Pill
          key={lead}
          role="radio"
          label={shortDuration(lead)}
          chosen={lead === props.value}
          onPress={() => props.onChange(lead)}
          style={styles.pill}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ pill: { flexGrow: 1, paddingHorizontal: space.xs } });
