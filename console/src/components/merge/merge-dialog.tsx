import { differencesOf, mergeEdits } from "@kvarter/core";
import type { MergeSide, Provenance, RecordType, Versions } from "@kvarter/core";
import { Merge } from "lucide-react";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { Dialog } from "@/components/dialog";
import { FieldChange } from "@/components/record/field-change";
import { whoAndWhen } from "@/i18n/who-and-when";
import { ClashChoice } from "./clash-choice";

interface Props<Draft> {
  type: RecordType;
  saved: Omit<Provenance, "origin">;
  versions: Versions<Draft>;
  mergeLabel: string;
  onMerge(merged: Draft): void;
  onClose(): void;
}

/** Shows what each of two editors changed, and asks wherever they changed the same thing. */
export function MergeDialog<Draft extends object>(props: Props<Draft>) {
  const { type, saved, versions, mergeLabel, onMerge, onClose } = props;
  const { t } = useTranslation("record");
  const [choices, setChoices] = useState<Record<number, MergeSide>>({});
  const { merged, clashes } = mergeEdits(versions, choices);

  function changesOf(side: MergeSide) {
    const differences = differencesOf(versions.start, versions[side]);
    return (
      <section
        aria-label={t(`clash.changes.${side}`)}
        className="grid gap-2.5 rounded-row border p-4"
      >
        <h3 className="font-semibold">{t(`clash.changes.${side}`)}</h3>
        {differences.map((difference) => (
          <FieldChange key={difference.field} type={type} {...difference} />
        ))}
        {differences.length === 0 && <p className="text-muted-foreground">{t("clash.none")}</p>}
      </section>
    );
  }

  return (
    <Dialog
      title={t("clash.saved", whoAndWhen(saved))}
      about={t(clashes.length > 0 ? "clash.choose" : "clash.bothKept")}
      closeLabel={t("leave.stay")}
      onClose={onClose}
      actions={
        <Button
          kind="main"
          icon={Merge}
          disabled={clashes.some((_, index) => !choices[index])}
          onClick={() => onMerge(merged)}
        >
          {mergeLabel}
        </Button>
      }
    >
      {clashes.map((clash, index) => (
        <ClashChoice
          key={index}
          type={type}
          clash={clash}
          chosen={choices[index]}
          onChoose={(side) => setChoices({ ...choices, [index]: side })}
        />
      ))}
      {changesOf("theirs")}
      {changesOf("mine")}
    </Dialog>
  );
}
