import { TEXT_LIMITS, type ZoneMapping } from "@kvarter/core";
import { refusalOf } from "../../validators/staff-refusal.ts";
import type { Feature } from "../files/feature.ts";
import type { ExistingRecords } from "../batch.ts";
import { comparable, slugOf } from "../names.ts";
import type { Layer } from "../pipeline.ts";
import { TOWNS, type Town } from "../towns/index.ts";
import { gap, tariffOf, termsOfSign, townZone } from "../zone-terms.ts";

export const datasetOf = ({ municipality, layer = "zones" }: ZoneMapping) =>
  slugOf(`${municipality} ${layer}`);

/** Any publisher's zones, read from the properties that staff have pointed out. */
export function ownGeojson(mapping: ZoneMapping, known: ExistingRecords): Layer {
  const { municipality, nameProperty, idProperty, tariffProperty, signTextProperty } = mapping;
  const familiar = Object.values(TOWNS).find(
    (town) => comparable(town.municipality) === comparable(municipality),
  );
  const operator = mapping.operatorId
    ? known.operators.find(({ id }) => id === mapping.operatorId)
    : (familiar?.operator ??
      known.operatorNamed(municipality.replace(/( kommune)?$/i, " Kommune")));
  if (!operator) throw refusalOf("Mapping", [{ path: "operatorId", code: "unknown_operator" }]);

  const town: Town = { municipality, tariffs: {}, ...familiar, operator };
  const tariffTexts = new Map(Object.entries(mapping.tariffTexts ?? {}));
  const chosen = [nameProperty, idProperty, tariffProperty, signTextProperty].flatMap(
    (name) => name ?? [],
  );
  const nameOf = (feature: Feature) => feature.text(nameProperty);

  return {
    title: `a layer with the properties ${chosen.join(", ")}`,
    idPrefix: datasetOf(mapping),
    replacesStarter: Boolean(tariffProperty),
    recognises: (feature) => chosen.every((name) => feature.has(name)),
    nameOf,
    idOf: idProperty ? (feature) => feature.required(idProperty) : undefined,
    read(feature) {
      const code = tariffProperty ? feature.text(tariffProperty) : null;
      const typed = code && tariffTexts.get(code)?.trim();
      const builtIn = code && !typed ? tariffOf(town, code) : [];
      const tariff = typed ? termsOfSign(typed) : { rules: builtIn, gaps: [] };
      const sign = termsOfSign(signTextProperty ? feature.text(signTextProperty) : null);
      const rules = [...tariff.rules, ...sign.rules];
      const gaps = [...tariff.gaps, ...sign.gaps];
      if (code && tariff.rules.length + tariff.gaps.length === 0) gaps.push(gap("fee_unknown"));
      if (rules.length + gaps.length === 0) gaps.push(gap("duty_unknown"));
      return townZone(town, {
        name: nameOf(feature),
        code: code && code.length <= TEXT_LIMITS.code ? code : undefined,
        kind: code && rules.length === 0 ? "paid" : undefined,
        polygon: feature.outline(),
        rules,
        gaps,
        source: {
          licence: mapping.licence,
          ...(builtIn.length === 0 && { priceYear: mapping.priceYear }),
        },
      });
    },
  };
}
