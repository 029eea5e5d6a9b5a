import { MERGE_SIDES } from "@kvarter/core";
import type { EditClash, MergeSide, Outline, RecordType, RuleContent } from "@kvarter/core";
import { useId } from "react";
import { useTranslation } from "react-i18next";
import { useValueWords } from "@/components/record/use-value-words";
import { RuleHours } from "@/components/rules/rule-hours";
import { wordsOfRules } from "@/components/rules/rule-words";
import { fieldName } from "@/i18n/field-name";
import { usePhrases } from "@/i18n/language";
import { OutlineSketch } from "./outline-sketch";

interface Props {
  type: RecordType;
  clash: EditClash;
  chosen?: MergeSide;
  onChoose(side: MergeSide): void;
}

function RuleInWords({ rule }: { rule?: RuleContent }) {
  const { t } = useTranslation("record");
  const phrases = usePhrases();
  if (!rule) return t("clash.removed");
  return wordsOfRules(phrases, [rule]).map(({ days, windows, duty, details }) => (
    <span key={days} className="grid gap-0.5">
      <span>
        <RuleHours days={days} windows={windows} />
      </span>
      <span>{[duty, ...details].join(" · ")}</span>
    </span>
  ));
}

export function ClashChoice({ type, clash, chosen, onChoose }: Props) {
  const { t } = useTranslation("record");
  const inWords = useValueWords(type);
  const name = useId();
  const { field } = clash;

  function valueOf(side: MergeSide) {
    if (field === "rules") return <RuleInWords rule={clash[side] as RuleContent | undefined} />;
    if (field !== "polygon") return inWords(field, clash[side]);
    const other = clash[side === "mine" ? "theirs" : "mine"];
    return <OutlineSketch outline={clash[side] as Outline} other={other as Outline} />;
  }

  return (
    <fieldset className="grid grid-cols-1 gap-2 @sm:grid-cols-2">
      <legend className="caps mb-1.5 text-caution">
        {field === "rules" ? t("clash.rule") : fieldName(field)}
      </legend>
      {MERGE_SIDES.map((side) => (
        <label
          key={side}
          className="flex cursor-pointer gap-2.5 rounded-row border border-input bg-muted p-3 hover:border-accent/50 has-checked:border-accent has-checked:bg-primary/10"
        >
          <input
            type="radio"
            name={name}
            checked={chosen === side}
            onChange={() => onChoose(side)}
            className="mt-0.5 size-4 shrink-0 accent-primary"
          />
          <span className="min-w-0 flex-1 wrap-anywhere">
            <span className="mb-1 block font-semibold">{t(`clash.keep.${side}`)}</span>
            {valueOf(side)}
          </span>
        </label>
      ))}
    </fieldset>
  );
}
