import { checkCarPark, type CarParkDraft, type StaffCarPark } from "@kvarter/core";
import { mapValues } from "es-toolkit";
import type { Editing } from "@/components/record/use-saving";
import { kronerText, plainText } from "@/forms/formats";
import { ruleValues, uncheckedRule } from "@/forms/rule-values";
import { gapValues, sourceValues, uncheckedSource } from "@/forms/source-values";
import { readDegrees, readKroner, readNumber } from "@/forms/typed-text";
import { records } from "@/services/records";

function valuesOf(carPark?: StaffCarPark) {
  return {
    name: carPark?.name ?? "",
    operatorId: carPark?.operatorId ?? "",
    entryMethod: carPark?.entryMethod ?? "",
    access: carPark?.access ?? "",
    pricePerHourDkk: kronerText(carPark?.pricePerHourDkk),
    capacity: plainText(carPark?.capacity),
    openHours: carPark?.openHours ?? "",
    location: { lat: plainText(carPark?.location.lat), lng: plainText(carPark?.location.lng) },
    rules: carPark?.rules.map(ruleValues) ?? [],
    source: sourceValues(carPark?.source),
    municipality: carPark?.municipality ?? "",
    gaps: gapValues(carPark?.gaps),
  };
}

export type CarParkValues = ReturnType<typeof valuesOf>;

function check(values: CarParkValues) {
  return checkCarPark({
    ...values,
    entryMethod: values.entryMethod || null,
    access: values.access || undefined,
    pricePerHourDkk: readKroner(values.pricePerHourDkk),
    capacity: readNumber(values.capacity),
    location: mapValues(values.location, readDegrees),
    rules: values.rules.map(uncheckedRule),
    source: uncheckedSource(values.source),
    gaps: values.gaps.length > 0 ? values.gaps : undefined,
  } satisfies Record<Exclude<keyof CarParkDraft, "id">, unknown>);
}

export const CAR_PARK_EDITING: Editing<StaffCarPark, CarParkValues, CarParkDraft> = {
  records: records.carPark,
  valuesOf,
  check,
};
