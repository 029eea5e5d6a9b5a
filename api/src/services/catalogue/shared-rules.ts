import { checkSharedRulesChange, rulesFingerprint, wallClock } from "@kvarter/core";
import type { Operator, Paged, SharedRulesChange, TariffQuery, TariffRow } from "@kvarter/core";
import { chunk, uniq } from "es-toolkit/array";
import { BATCH_ROWS, inSnapshot, type Db } from "../../db/connect.ts";
import { Refusal } from "../../errors.ts";
import { pageOfPriceLists } from "../../repositories/catalogue/price-lists.ts";
import {
  findRecords,
  readRecords,
  recordsOf,
  type Contents,
} from "../../repositories/catalogue/records.ts";
import { zonesSharingRules } from "../../repositories/catalogue/rule-groups.ts";
import { checkedContent } from "../../validators/catalogue-records.ts";
import { validOrRefused } from "../../validators/staff-refusal.ts";
import type { CatalogueSearch } from "./catalogue-search.ts";
import type { Journal } from "./journal.ts";
import { staffRevision } from "./staff-fields.ts";

type StoredZone = Contents["zone"];

const NAMES_SHOWN = 5;

async function tariffOf(db: Db, zone: StoredZone): Promise<TariffRow> {
  const { id: zoneId, operatorId, code, kind, source, rules } = zone;
  const alike = await zonesSharingRules(db, zone);
  const priceList = alike.find(({ id }) => id === zoneId)?.priceList;
  const sharing = alike.filter((it) => it.priceList === priceList);
  const [oldestYear = null] = uniq(sharing.flatMap((it) => it.priceYear ?? [])).sort();
  return {
    zoneId,
    operatorId,
    code,
    kind,
    source,
    rules,
    names: uniq(sharing.map((it) => it.name)).slice(0, NAMES_SHOWN),
    municipalities: uniq(sharing.map((it) => it.municipality)),
    zones: sharing.length,
    priceYear: oldestYear,
  };
}

/** A zone with no source gets its operator as one, since that is who sets the prices. */
function withNewRules(zone: StoredZone, asked: SharedRulesChange, operators: Operator[]) {
  const { rules, priceYear } = asked;
  const publisher = operators.find((operator) => operator.id === zone.operatorId)?.name;
  const source = priceYear ? { publisher, ...zone.source, priceYear } : zone.source;
  return checkedContent("zone", { ...zone, rules, source });
}

interface Needs {
  db: Db;
  journal: Journal;
  catalogueSearch: CatalogueSearch;
  now: () => number;
}

/** One change of rules for many zones, as when a town's prices rise. */
export function sharedRules({ db, journal, catalogueSearch, now }: Needs) {
  return {
    tariffs(query: TariffQuery): Promise<Paged<TariffRow>> {
      return inSnapshot(db, async (snapshot) => {
        const page = await pageOfPriceLists(snapshot, query, wallClock(now()).day);
        const rows = [];
        for (const zone of await recordsOf(snapshot, "zone", page.rows)) {
          rows.push(await tariffOf(snapshot, zone));
        }
        return { ...page, rows };
      });
    },

    async sharedWith(zoneId: string) {
      return zonesSharingRules(db, await catalogueSearch.record("zone", zoneId));
    },

    apply(actor: string, input: unknown) {
      const asked = validOrRefused("Shared rules", checkSharedRulesChange(input));
      // A zone that has the new rules already is no obstacle, so a change can safely be sent again.
      const expected = [asked.from, asked.rules].map(rulesFingerprint);
      return journal.record({ actor, action: "shared_rules" }, async (change) => {
        const operators = await readRecords(change.trx, "operator");
        for (const ids of chunk(uniq(asked.zoneIds), BATCH_ROWS)) {
          const stored = await findRecords(change.trx, "zone", ids);
          const revisions = ids.flatMap((id) => {
            const before = stored.get(id);
            if (!before?.body) throw new Refusal("conflict", `The zone "${id}" no longer exists.`);
            const zone: StoredZone = JSON.parse(before.body);
            if (!expected.includes(rulesFingerprint(zone.rules))) {
              throw new Refusal(
                "conflict",
                `${zone.name} no longer has the rules that you began with.`,
              );
            }
            return staffRevision(before, withNewRules(zone, asked, operators)) ?? [];
          });
          await change.save("zone", revisions);
        }
        return { changed: change.counts.changed };
      });
    },
  };
}
