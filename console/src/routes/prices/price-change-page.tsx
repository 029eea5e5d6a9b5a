import type { RuleContent, SharingZone, StaffZone } from "@kvarter/core";
import { useQuery } from "@tanstack/react-query";
import { uniq } from "es-toolkit";
import { ListChecks } from "lucide-react";
import { Controller, FormProvider, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { TextField } from "@/components/form/bound-fields";
import { Columns } from "@/components/form/columns";
import { SaveBar } from "@/components/form/save-bar";
import { Notice } from "@/components/notice";
import { Page } from "@/components/page";
import { Panel } from "@/components/panel";
import { ZonePreview } from "@/components/preview/zone-preview";
import { WithRecord } from "@/components/record/with-record";
import { RuleDifferences, ruleDifferences } from "@/components/rules/rule-differences";
import { RulesPanel } from "@/components/rules/rules-panel";
import { useCheckedRules } from "@/components/rules/use-checked-rules";
import { Loaded } from "@/components/states";
import { readNumber } from "@/forms/typed-text";
import { failureText } from "@/i18n/failure-text";
import { usePhrases } from "@/i18n/language";
import { isRefused } from "@/services/http";
import { records } from "@/services/records";
import { zonesSharingWith } from "@/services/shared-rules";
import { PriceList } from "./price-list";
import { AffectedZonesPanel } from "./affected-zones-panel";
import { usePriceChange } from "./use-price-change";

function NewPricesPreview({ zone }: { zone: StaffZone }) {
  const [typedYear, zoneIds] = useWatch({ name: ["priceYear", "zoneIds"] });
  const source = { publisher: "", priceYear: readNumber(typedYear) ?? zone.source?.priceYear };
  return <ZonePreview zone={{ ...zone, source }} editedIds={[zone.id, ...zoneIds]} />;
}

function WhatChanges({ from, kind }: { from: RuleContent[] } & Pick<StaffZone, "kind">) {
  const { t } = useTranslation("prices");
  const differences = ruleDifferences(usePhrases(), from, useCheckedRules().rules, kind);
  return (
    <Panel title={t("changes.title")}>
      {differences.length > 0 ? (
        <RuleDifferences differences={differences} />
      ) : (
        <p className="text-muted-foreground">{t("changes.none")}</p>
      )}
    </Panel>
  );
}

function PriceChangeForm({ zone, sharing }: { zone: StaffZone; sharing: SharingZone[] }) {
  const { t } = useTranslation(["prices", "record", "rules"]);
  const { form, from, applying, pricesOnly, editWholeRules } = usePriceChange(zone, sharing);
  const count = useWatch({ control: form.control, name: "zoneIds" }).length;
  return (
    <FormProvider {...form}>
      <form
        noValidate
        onSubmit={form.handleSubmit((change) => applying.mutate(change))}
        className="flex flex-col gap-5"
      >
        <Columns beside={<NewPricesPreview zone={zone} />}>
          {!pricesOnly && <RulesPanel kind={zone.kind} about={t("rules:about")} />}
          <Panel
            flush
            title={t("title")}
            about={pricesOnly ? t("listAbout") : undefined}
            actions={
              pricesOnly && (
                <Button size="small" icon={ListChecks} onClick={editWholeRules}>
                  {t("editWholeRules")}
                </Button>
              )
            }
          >
            {pricesOnly && <PriceList rules={from} />}
            <TextField
              name="priceYear"
              label={t("record:fields.priceYear")}
              hint={t("yearHint")}
              format="number"
              className="p-4 not-first:border-t sm:px-5 [&>input]:w-24"
            />
          </Panel>
          <WhatChanges from={from} kind={zone.kind} />
          <Controller
            name="zoneIds"
            render={({ field }) => (
              <AffectedZonesPanel
                zones={sharing}
                chosenIds={field.value}
                onChoose={field.onChange}
              />
            )}
          />
        </Columns>
        <SaveBar
          label={t("apply", { count })}
          busy={applying.isPending}
          idleText={t("reachesPhones")}
        >
          {count === 0 && <Notice tone="caution" title={t("reach.needed")} />}
          {applying.isError && (
            <Notice tone="bad" title={t("record:saveFailed")}>
              {isRefused(applying.error, 409) ? t("overtaken") : failureText(applying.error)}
            </Notice>
          )}
        </SaveBar>
      </form>
    </FormProvider>
  );
}

function PriceChange({ record: zone }: { record: StaffZone }) {
  const { t } = useTranslation("prices");
  const sharing = useQuery(zonesSharingWith(zone.id));
  const names = uniq([zone, ...(sharing.data ?? [])].map(({ name }) => name));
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
