import { checkZone, type RuledZone, type StaffZone, type ZoneDraft } from "@kvarter/core";
import type { NewRing } from "@/components/outline/use-outline-editor";
import type { Editing } from "@/components/record/use-saving";
import { plainText } from "@/forms/formats";
import { ruleValues, uncheckedRule } from "@/forms/rule-values";
import { gapValues, sourceValues, uncheckedSource } from "@/forms/source-values";
import { readNumber } from "@/forms/typed-text";
import { records } from "@/services/records";

export function zoneValues(zone?: Partial<RuledZone>) {
  return {
    name: zone?.name ?? "",
    code: zone?.code ?? "",
    municipality: zone?.municipality ?? "",
    kind: zone?.kind ?? "paid",
    operatorId: zone?.operatorId ?? "",
    overrides: String(zone?.overrides ?? ""),
    note: zone?.note ?? "",
    openHours: zone?.openHours ?? "",
    polygon: zone?.polygon ?? null,
    /** A ring that is begun is not in the outline until it is closed. */
    drawing: null as NewRing | null,
    rules: zone?.rules?.map(ruleValues) ?? [],
    accuracyMeters: plainText(zone?.accuracyMeters),
    incomplete: zone?.incomplete ?? false,
    gaps: gapValues(zone?.gaps),
    source: sourceValues(zone?.source),
  };
}

export type ZoneValues = ReturnType<typeof zoneValues>;

export function uncheckedZone(values: ZoneValues) {
  return {
    ...values,
    overrides: values.overrides ? values.overrides === "true" : undefined,
    rules: values.rules.map(uncheckedRule),
    accuracyMeters: readNumber(values.accuracyMeters),
    incomplete: values.incomplete || undefined,
    gaps: values.incomplete && values.gaps.length > 0 ? values.gaps : undefined,
    source: uncheckedSource(values.source),
  } satisfies Record<Exclude<keyof ZoneDraft, "id">, unknown>;
}

export const ZONE_EDITING: Editing<StaffZone, ZoneValues, ZoneDraft> = {
  records: records.zone,
  valuesOf: zoneValues,
  check: (values) =>
    values.drawing
      ? { value: null, problems: [{ path: "drawing", code: "ring_open" }] }
      : checkZone(uncheckedZone(values)),
};
