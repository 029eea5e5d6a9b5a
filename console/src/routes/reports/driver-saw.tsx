import {
  Timeline,
  cardFactsAt,
  readSignpost,
  type Instant,
  type RuledZone,
  type Signpost,
  type StaffReport,
} from "@kvarter/core";
import { useTranslation } from "react-i18next";
import { RemarkLine } from "@/components/preview/phone-card";
import { usePhrases } from "@/i18n/language";
import { DrawnPole } from "./drawn-pole";
import { RuleLines } from "./rule-lines";

function Reading({ pole, zones, at }: { pole: Signpost; at: Instant; zones: RuledZone[] }) {
  const { t } = useTranslation("reports");
  const phrases = usePhrases();
  const { ruleSet } = readSignpost(pole, zones);
  const doubts = phrases.doubts(cardFactsAt(new Timeline([ruleSet]), at));
  return (
    <div className="flex flex-col gap-1.5">
      <p className="caps text-muted-foreground">{t("saw.reading")}</p>
      <RuleLines ruleSet={ruleSet} />
      {ruleSet.rules.length === 0 && !ruleSet.incomplete && (
        <p className="text-[13px] font-semibold">{t("saw.noRules")}</p>
      )}
      {doubts.map((text) => (
        <RemarkLine key={text} kind="doubt" text={text} />
      ))}
      {pole.noPaymentSeen && (
        <p className="text-[13px] text-muted-foreground">{t("saw.noPayment")}</p>
      )}
    </div>
  );
}

/** The driver's sign and words. `zones` are those that the sign stands in. */
export function DriverSaw({
  report: { pole, words, seenAt },
  zones,
}: {
  report: StaffReport;
  zones: RuledZone[];
}) {
  const { t } = useTranslation("reports");
  return (
    <div className="flex flex-wrap gap-4">
      {pole && <DrawnPole signs={pole.signs} />}
      <div className="flex min-w-0 flex-1 basis-48 flex-col gap-4">
        {words && (
          <blockquote className="max-h-60 overflow-y-auto border-l-2 border-accent pl-3 text-[15px]/6 wrap-anywhere whitespace-pre-line">
            {words}
          </blockquote>
        )}
        {pole ? (
          <Reading at={Date.parse(seenAt)} pole={pole} zones={zones} />
        ) : (
          <p className="text-[13px] text-muted-foreground">{t("saw.noSign")}</p>
        )}
      </div>
    </div>
  );
}
