import { shownKind, type ChangeSubject, type ImportedRecord } from "@kvarter/core";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/badge";
import { FieldChange } from "@/components/record/field-change";
import { useOperatorName } from "@/components/record/operator-names";
import { RuleHours } from "@/components/rules/rule-hours";
import { mainDuty, wordsOfRules } from "@/components/rules/rule-words";
import { usePhrases } from "@/i18n/language";
import { subjectName } from "@/i18n/subject-name";
import { bringIntoView } from "./bring-into-view";

type Place = NonNullable<ImportedRecord["place"]>;

function Summary({ place, newOperators }: { place: Place; newOperators: ChangeSubject[] }) {
  const { t } = useTranslation(["imports", "record"]);
  const phrases = usePhrases();
  const { kind, code, rules, pricePerHourDkk: price, capacity, operatorId } = place;
  const facts = [
    kind ? phrases.names.zoneKind[shownKind({ kind, rules })] : t("record:carPark.one"),
    price != null && (price > 0 ? phrases.hourlyPrice(price) : t("noCharge")),
    mainDuty(phrases, { kind: kind ?? "paid", rules }),
    code && t("code", { code }),
    capacity && t("spaces", { count: capacity }),
    useOperatorName(newOperators)(operatorId),
  ];
  return (
    <p className="text-[13px] text-muted-foreground">
      {[...new Set(facts)].filter(Boolean).join(" · ")}
    </p>
  );
}

function Rules({ place: { rules, kind } }: { place: Place }) {
  return (
    <ul className="flex flex-col gap-1.5 text-[13px] empty:hidden">
      {wordsOfRules(usePhrases(), rules, kind).map(({ days, windows, duty, details }, index) => (
        <li key={index} className="flex flex-wrap items-baseline gap-x-3">
          <RuleHours days={days} windows={windows} />
          {[duty, ...details].join(" · ")}
        </li>
      ))}
    </ul>
  );
}

interface Props {
  record: ImportedRecord;
  newOperators: ChangeSubject[];
  marked: boolean;
  onMark(): void;
}

/** Pressing it shows it on the map and, where no old value stands beside it, lists its rules. */
export function ReviewedRecord({ record, newOperators, marked, onMark }: Props) {
  const { t } = useTranslation("imports");
  const { type, place, differences, clash } = record;
  return (
    <li
      ref={marked ? bringIntoView : undefined}
      className="relative flex flex-col gap-2.5 px-4 py-3 has-aria-pressed:bg-primary/12 has-enabled:hover:bg-primary/8"
    >
      <div className="flex flex-wrap items-start justify-between gap-x-3 gap-y-1">
        <div className="min-w-0 flex-1 basis-40 wrap-anywhere">
          <button
            type="button"
            disabled={!place}
            aria-pressed={marked}
            onClick={onMark}
            className="rounded text-left font-semibold after:absolute after:inset-0"
          >
            {subjectName(record)}
          </button>
          {place && <Summary place={place} newOperators={newOperators} />}
        </div>
        {clash && <Badge tone="caution">{t(`clash.${clash}`)}</Badge>}
      </div>
      {differences.map((difference) => (
        <FieldChange
          key={difference.field}
          type={type}
          newOperators={newOperators}
          {...difference}
        />
      ))}
      {marked && place && differences.length === 0 && <Rules place={place} />}
    </li>
  );
}
