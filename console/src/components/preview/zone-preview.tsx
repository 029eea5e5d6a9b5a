import { Timeline, hidesLargerZones, rulesOwnedBy, underTownRules } from "@kvarter/core";
import type { CalendarDay, Outline, RuleContent, SourcedRuleSet, Zone } from "@kvarter/core";
import { uniq } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { Panel } from "@/components/panel";
import { useCheckedRules } from "@/components/rules/use-checked-rules";
import { FailedLoad, Loading } from "@/components/states";
import { PreviewPanel } from "./preview-panel";
import { useZonesAround } from "./use-zones-around";

interface Props {
  zone: Omit<SourcedRuleSet, "rules"> &
    Pick<Zone, "name" | "operatorId" | "overrides"> & { polygon: Outline | null };
  /** The stored zones whose rules the form replaces. */
  editedIds: readonly string[];
  /** The day to show first. By default, today. */
  day?: CalendarDay;
  /** All the zone's rules, where the form holds only some. */
  outcomeOf?(edited: RuleContent[]): RuleContent[];
}

/** A zone with the form's rules, together with the zones around it, as on a phone. */
export function ZonePreview({ zone, editedIds, day, outcomeOf }: Props) {
  const { t } = useTranslation("rules");
  const { rules: edited, outdated } = useCheckedRules();
  const rules = outcomeOf ? rulesOwnedBy("draft", outcomeOf(edited)) : edited;
  const { data, error, refetch } = useZonesAround(zone.polygon, editedIds);
  const around = hidesLargerZones(zone) ? [] : data;
  if (!around) {
    return (
      <Panel flush title={t("preview.title")}>
        {error ? <FailedLoad error={error} onRetry={() => void refetch()} /> : <Loading />}
      </Panel>
    );
  }
  const names = uniq(around.map(({ name }) => name));
  return (
    <PreviewPanel
      key={day}
      day={day}
      name={zone.name}
      operatorId={zone.operatorId}
      outdated={outdated}
      about={names.length > 0 ? t("preview.within", { names }) : undefined}
      timelineFor={(vehicle) =>
        new Timeline(underTownRules([{ ...zone, rules }, ...around]), vehicle)
      }
    />
  );
}
