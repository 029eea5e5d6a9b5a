import {
  calendarDate,
  checkRules,
  lapsedRules,
  rulesToChange,
  rulesValidOn,
  unlikelyJumps,
  withoutValidity,
} from "@kvarter/core";
import type { RuleContent, SharedRulesChange, SharingZone, StaffZone } from "@kvarter/core";
import { useQuery } from "@tanstack/react-query";
import { intersection, uniq } from "es-toolkit";
import { ListChecks } from "lucide-react";
import { useState } from "react";
import { Controller, FormProvider, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { CheckboxField, TextField } from "@/components/form/bound-fields";
import { Columns } from "@/components/form/columns";
import { SaveBar } from "@/components/form/save-bar";
import { SaveFailure } from "@/components/form/save-failure";
import { MergeDialog } from "@/components/merge/merge-dialog";
import { NewerVersion } from "@/components/merge/newer-version";
import { Notice } from "@/components/notice";
import { Page } from "@/components/page";
import { Panel } from "@/components/panel";
import { ZonePreview } from "@/components/preview/zone-preview";
import { WithRecord } from "@/components/record/with-record";
import { RuleDifferences, ruleDifferences } from "@/components/rules/rule-differences";
import { RulesPanel } from "@/components/rules/rules-panel";
import { useCheckedRules } from "@/components/rules/use-checked-rules";
import { Loaded } from "@/components/states";
import { usePhrases } from "@/i18n/language";
import { dayText, today } from "@/i18n/time-text";
import { isRefused } from "@/services/http";
import { records } from "@/services/records";
import { zonesSharingWith } from "@/services/shared-rules";
import { AffectedZonesPanel } from "./affected-zones-panel";
import { JumpQuestion } from "./jump-question";
import { PriceList } from "./price-list";
import { ScheduledPanel } from "./scheduled-panel";
import { useSharedPriceChange } from "./use-shared-price-change";

interface Props {
  zone: StaffZone;
  sharing: SharingZone[];
  change: ReturnType<typeof useSharedPriceChange>;
}

/** Another town or code may have the same rules by chance, and sets its prices for itself. */
function zonesOnList(zone: StaffZone, sharing: SharingZone[]) {
  const priceList = sharing.find(({ id }) => id === zone.id)?.priceList;
  return sharing.filter(
    (it) => it.municipality === zone.municipality && it.priceList === priceList,
  );
}

function PricesPanel({ zone, change }: Omit<Props, "sharing">) {
  const { t } = useTranslation("prices");
  const { pricesOnly, day } = change;
  return (
    <Panel
      flush
      title={t(pricesOnly ? "title" : "when")}
      about={pricesOnly ? t("listAbout") : undefined}
      actions={
        pricesOnly && (
          <Button size="small" icon={ListChecks} onClick={change.editWholeRules}>
            {t("editWholeRules")}
          </Button>
        )
      }
    >
      {pricesOnly && <PriceList rules={change.before} source={zone.source} />}
      <div className="flex flex-col gap-3 p-4 not-first:border-t sm:px-5">
        <TextField
          name="from"
          label={t("from")}
          hint={t(day < today() ? "backdated" : "fromHint", { date: dayText(day - 1) })}
          format="date"
          onChange={({ target }) => change.typeDate(target.value)}
          className="[&>input]:w-36"
        />
        {change.canRenew && (
          <CheckboxField
            name="renew"
            label={t("renew", { year: calendarDate(day).year })}
            hint={t("yearHint")}
          />
        )}
      </div>
    </Panel>
  );
}

function WhatChanges({ zone, change, after }: Omit<Props, "sharing"> & { after: RuleContent[] }) {
  const { t } = useTranslation("prices");
  const from = rulesValidOn(zone.rules, change.day).map(withoutValidity);
  const differences = ruleDifferences(usePhrases(), from, after.map(withoutValidity), zone.kind);
  return (
    <Panel title={t("changes.title")} about={t("fromDate", { date: dayText(change.day) })}>
      {differences.length > 0 ? (
        <RuleDifferences differences={differences} />
      ) : (
        <p className="text-muted-foreground">{t("changes.none")}</p>
      )}
    </Panel>
  );
}

const draftWith = (rules: RuleContent[]) => ({ rules: checkRules(rules).value! });

function PriceChangeFields({ zone: latest, sharing, change }: Props) {
  const { t } = useTranslation(["prices", "rules", "record"]);
  const { zone, form, day, applying } = change;
  const [zoneIds, renew] = useWatch({ control: form.control, name: ["zoneIds", "renew"] });
  const edited = useCheckedRules().rules;
  const stillSharing = intersection(
    zoneIds,
    sharing.map(({ id }) => id),
  );
  const strayed = change.isBehind ? 0 : zoneIds.length - stillSharing.length;
  const isOvertaken = isRefused(applying.error, 409);
  const jumps = unlikelyJumps(change.before, edited);
  const [doubted, setDoubted] = useState<SharedRulesChange | null>(null);
  const preview = (
    <ZonePreview
      zone={zone}
      editedIds={[zone.id, ...zoneIds]}
      day={day}
      outcomeOf={(rules) => change.outcome(rules, renew)}
    />
  );

  function apply(checked: SharedRulesChange) {
    setDoubted(null);
    applying.mutate(checked, { onError: change.readAgain });
  }

  function leaveOutStrayed() {
    form.setValue("zoneIds", stillSharing, { shouldDirty: true });
    applying.reset();
  }

  return (
    <form
      noValidate
      onSubmit={form.handleSubmit((checked) => (jumps.length > 0 ? setDoubted : apply)(checked))}
      className="flex flex-col gap-5"
    >
      <Columns beside={preview}>
        {lapsedRules(zone.rules, today()).length > 0 && (
          <Notice tone="caution" title={t("lapsed.title")}>
            {t("lapsed.about")}
          </Notice>
        )}
        <ScheduledPanel zone={zone} zoneIds={zoneIds} onFailure={change.readAgain} />
        {!change.pricesOnly && <RulesPanel kind={zone.kind} about={t("rules:about")} />}
        <PricesPanel zone={zone} change={change} />
        <WhatChanges zone={zone} change={change} after={edited} />
        <Controller
          name="zoneIds"
          render={({ field }) => (
            <AffectedZonesPanel zones={sharing} chosenIds={field.value} onChoose={field.onChange} />
          )}
        />
      </Columns>
      <SaveBar
        label={t("apply", { count: zoneIds.length })}
        busy={applying.isPending}
        idleText={t("reachesPhones")}
      >
        {zoneIds.length === 0 && <Notice tone="caution" title={t("reach.needed")} />}
        <NewerVersion
          type="zone"
          saved={latest}
          differences={change.news}
          onDiscard={change.isBehind ? () => change.takeLatest() : undefined}
        />
        {strayed > 0 && (
          <Notice
            tone="caution"
            title={t("strayed.title", { count: strayed })}
            action={
              <Button size="small" onClick={leaveOutStrayed}>
                {t("strayed.leaveOut", { count: strayed })}
              </Button>
            }
          >
            {t("strayed.about")}
          </Notice>
        )}
        {!(isOvertaken && (change.isBehind || strayed > 0)) && (
          <SaveFailure error={applying.error} />
        )}
      </SaveBar>
      {isOvertaken && change.isBehind && (
        <MergeDialog
          key={latest.updatedAt}
          type="zone"
          saved={latest}
          versions={{
            start: draftWith(change.before),
            mine: draftWith(edited),
            theirs: draftWith(rulesToChange(latest.rules, day)),
          }}
          mergeLabel={t("record:clash.merge")}
          onMerge={({ rules }) => change.takeLatest(rules)}
          onClose={applying.reset}
        />
      )}
      {doubted && (
        <JumpQuestion
          jumps={jumps}
          onConfirm={() => apply(doubted)}
          onClose={() => setDoubted(null)}
        />
      )}
    </form>
  );
}

function PriceChangeForm({ zone, sharing }: Omit<Props, "change">) {
  const onTheList = zonesOnList(zone, sharing);
  const change = useSharedPriceChange(zone, onTheList);
  return (
    <FormProvider {...change.form}>
      <PriceChangeFields zone={zone} sharing={uniq([...onTheList, ...sharing])} change={change} />
    </FormProvider>
  );
}

function PriceChange({ record: zone }: { record: StaffZone }) {
  const { t } = useTranslation("prices");
  const sharing = useQuery(zonesSharingWith(zone.id));
  const names = uniq([zone, ...zonesOnList(zone, sharing.data ?? [])].map(({ name }) => name));
  return (
    <Page
      title={names.length > 2 ? t("andOthers", { name: zone.name }) : names.join(", ")}
      parent={{ label: t("all"), link: { to: "/prices" } }}
    >
      <Loaded query={sharing}>{(zones) => <PriceChangeForm zone={zone} sharing={zones} />}</Loaded>
    </Page>
  );
}

export function PriceChangePage() {
  return <WithRecord records={records.zone} show={PriceChange} />;
}
