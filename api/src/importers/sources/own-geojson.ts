import { TEXT_LIMITS, problemsForZones, type ZoneMapping } from "@kvarter/core";
import { refusalOf } from "../../validators/staff-refusal.ts";
import type { Feature } from "../files/feature.ts";
import type { ExistingRecords, Place } from "../batch.ts";
import { comparable, datasetOf } from "../names.ts";
import type { Layer } from "../pipeline.ts";
import { Skip } from "../refusals.ts";
import { TOWNS, type Town } from "../towns/index.ts";
import { gap, tariffOf, termsOfSign, townSource, townZone } from "../zone-terms.ts";

const textIn = (feature: Feature, property?: string) => (property ? feature.text(property) : null);

/** Any publisher's zones and car parks, read from the properties that staff have pointed out. */
export function ownGeojson(mapping: ZoneMapping, known: ExistingRecords): Layer {
  const { municipality, nameProperty, idProperty, tariffProperty, signTextProperty } = mapping;
  const { codeProperty, capacityProperty, filter } = mapping;
  const familiar = Object.values(TOWNS).find(
    (town) => comparable(town.municipality) === comparable(municipality),
  );
  const council = municipality.replace(/( kommune)?$/i, " Kommune");
  const operator = mapping.operatorId
    ? known.operators.find(({ id }) => id === mapping.operatorId)
    : (familiar?.operator ?? known.operatorNamed(council));
  if (!operator) throw refusalOf("Mapping", [{ path: "operatorId", code: "unknown_operator" }]);

  // The town is still the publisher when staff have given its operator another name.
  const isRenamed =
    !mapping.operatorId && !familiar && comparable(operator.name) !== comparable(council);
  const town: Town = { municipality, tariffs: {}, ...familiar, operator };
  const tariffTexts = new Map(Object.entries(mapping.tariffTexts ?? {}));
  const chosen = [
    nameProperty,
    idProperty,
    tariffProperty,
    signTextProperty,
    codeProperty,
    capacityProperty,
    filter?.property,
  ].flatMap((name) => name ?? []);
  const unseen = new Set(chosen);
  const nameOf = (feature: Feature) => feature.text(nameProperty);

  function termsOf(feature: Feature) {
    const code = textIn(feature, tariffProperty);
    const typed = code && tariffTexts.get(code)?.trim();
    const builtIn = code && !typed ? tariffOf(town, code) : [];
    const tariff = typed ? termsOfSign(typed) : { rules: builtIn, gaps: [] };
    const sign = termsOfSign(textIn(feature, signTextProperty));
    const gaps = [...tariff.gaps, ...sign.gaps];
    if (code && tariff.rules.length + tariff.gaps.length === 0) gaps.push(gap("fee_unknown"));
    const source = {
      ...(isRenamed && { publisher: council }),
      licence: mapping.licence,
      ...(builtIn.length === 0 && { priceYear: mapping.priceYear }),
    };
    return { tariffCode: code, rules: [...tariff.rules, ...sign.rules], gaps, source };
  }

  function readZone(feature: Feature): Place {
    const polygon = feature.outline();
    const problems = problemsForZones(mapping);
    if (problems.length > 0) throw refusalOf("Mapping", problems);
    const { tariffCode, rules, gaps, source } = termsOf(feature);
    if (rules.length + gaps.length === 0) gaps.push(gap("duty_unknown"));
    const fitting = tariffCode && tariffCode.length <= TEXT_LIMITS.code ? tariffCode : undefined;
    const code = textIn(feature, codeProperty) ?? mapping.code ?? fitting;
    const kind = tariffCode && rules.length === 0 ? "paid" : undefined;
    return townZone(town, { name: nameOf(feature), code, kind, polygon, rules, gaps, source });
  }

  function readCarPark(feature: Feature): Place {
    const { rules, gaps, source } = termsOf(feature);
    return {
      operator: town.operator,
      carPark: {
        name: feature.required(nameProperty),
        location: feature.location(),
        entryMethod: null,
        pricePerHourDkk: null,
        openHours: null,
        capacity: Number(textIn(feature, capacityProperty)) || null,
        rules,
        source: townSource(town, rules, source),
        ...(gaps.length > 0 && { gaps }),
      },
    };
  }

  /** Before its id is asked for: a feature that is left out need not have one. */
  function skipUnlessWanted(feature: Feature) {
    const value = textIn(feature, filter?.property) ?? "";
    if (filter && !filter.values.includes(value)) throw new Skip("filtered_out", value || null);
  }

  function idOf(feature: Feature) {
    skipUnlessWanted(feature);
    return feature.required(idProperty!);
  }

  return {
    title: `a layer with the properties ${chosen.join(", ")}`,
    idPrefix: datasetOf(mapping),
    replacesStarter: Boolean(tariffProperty),
    // Points and areas seldom have the same properties, so it is enough that each is somewhere.
    recognises(feature) {
      for (const name of unseen) if (feature.has(name)) unseen.delete(name);
      return unseen.size === 0;
    },
    nameOf,
    idOf: idProperty ? idOf : undefined,
    renumbers: true,
    read(feature) {
      skipUnlessWanted(feature);
      return feature.isPoint ? readCarPark(feature) : readZone(feature);
    },
  };
}
