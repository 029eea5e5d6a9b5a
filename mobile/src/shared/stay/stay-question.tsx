import { timesOf, type Instant, type Stay } from "@kvarter/core";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/card";
import { ChoicePills, type ChoiceProps } from "@/components/choice-pills";
import { Column } from "@/components/stack";
import { Text } from "@/components/text";
import { usePhrases } from "@/hooks/use-phrases";

/** Something about a stay that only the driver can know. */
export function StayQuestion({ note, ...choice }: ChoiceProps<boolean> & { note: string }) {
  return (
    <Card edge={choice.value === null ? "caution" : undefined}>
      <Column gap="xs">
        <Text weight="semibold">{choice.label}</Text>
        <Text variant="note" ink="second">
          {note}
        </Text>
      </Column>
      <ChoicePills {...choice} />
    </Card>
  );
}

interface HasCarLeftProps extends Pick<ChoiceProps<boolean>, "value" | "onChange"> {
  stay: Stay;
  now: Instant;
}

export function HasCarLeft({ stay, now, ...answer }: HasCarLeftProps) {
  const { t } = useTranslation("parking");
  const time = usePhrases().moment(timesOf(stay).arrival, now);
  return (
    <StayQuestion
      label={t("hasLeft.question", { time })}
      note={t(stay.moveReason === "limit" ? "hasLeft.limit" : "hasLeft.note")}
      choices={[
        { value: false, label: t("hasLeft.no") },
        { value: true, label: t("hasLeft.yes") },
      ]}
      {...answer}
    />
  );
}
