// Two editors began from the same version of a record. This keeps the work of both.
import { whenKey } from "../when/index.ts";
import { SOURCE_PREFIX, fieldsOf, isSameValue } from "./differences.ts";
import type { RuleDraft } from "./drafts.ts";
import { ruleOrigins } from "./rule-origins.ts";
import { rulesFingerprint } from "./same-rules.ts";

export const MERGE_SIDES = ["theirs", "mine"] as const;
export type MergeSide = (typeof MERGE_SIDES)[number];
export type Versions<Value> = Record<"start" | MergeSide, Value>;

/** Both changed it, each in their own way. In `rules`, a value is one rule, or undefined if removed. */
export interface EditClash extends Record<MergeSide, unknown> {
  field: string;
}

type Fields = Record<string, unknown>;
type Settle = <Value>(field: string, values: Record<MergeSide, Value>) => Value;

function mergeFields({ start, mine, theirs }: Versions<Fields>, settle: Settle): Fields {
  const merged = Object.keys({ ...theirs, ...mine }).map((field) => {
    const [was, values] = [start[field], { mine: mine[field], theirs: theirs[field] }];
    if (isSameValue(values.mine, was)) return [field, values.theirs];
    const agreed = isSameValue(values.theirs, was) || isSameValue(values.theirs, values.mine);
    return [field, agreed ? values.mine : settle(field, values)];
  });
  return Object.fromEntries(merged.filter(([, value]) => value !== undefined));
}

const isSameRule = (a: RuleDraft, b: RuleDraft) => rulesFingerprint([a]) === rulesFingerprint([b]);

function mergeRule(
  start: RuleDraft,
  { mine, theirs }: Record<MergeSide, RuleDraft | undefined>,
  settle: Settle,
): RuleDraft | undefined {
  if (!mine || !theirs) {
    const left = mine ?? theirs;
    return left && !isSameRule(left, start) ? settle("rules", { mine, theirs }) : undefined;
  }
  const versions = { start, mine: { ...mine, id: start.id }, theirs };
  const preferring = (side: MergeSide) =>
    mergeFields(versions, (_, values) => values[side]) as RuleDraft;
  const both = { mine: preferring("mine"), theirs: preferring("theirs") };
  return isSameRule(both.mine, both.theirs) ? both.theirs : settle("rules", both);
}

/** Two new rules for the same hours would overlap, so one of them has to be chosen. */
const haveSameHours = (a: RuleDraft, b: RuleDraft) => isSameValue(whenKey(a), whenKey(b));

/** In their order, followed by the rules that only I have. */
function mergeRules({ start, mine, theirs }: Versions<RuleDraft[]>, settle: Settle): RuleDraft[] {
  if (rulesFingerprint(mine) === rulesFingerprint(theirs)) return theirs;
  const [my, their] = [ruleOrigins(start, mine), ruleOrigins(start, theirs)];
  const myNew = new Set(mine.filter((rule) => !my.origins.has(rule)));
  const fromTheirs = theirs.flatMap((rule) => {
    const origin = their.origins.get(rule);
    if (origin)
      return mergeRule(origin, { mine: my.likest.get(origin), theirs: rule }, settle) ?? [];
    const rival = [...myNew].find((other) => haveSameHours(rule, other));
    if (rival) myNew.delete(rival);
    return !rival || isSameRule(rule, rival)
      ? rule
      : settle("rules", { mine: rival, theirs: rule });
  });
  const fromMine = mine.flatMap((rule) => {
    const origin = my.origins.get(rule);
    if (!origin) return myNew.has(rule) ? rule : [];
    const counterpart = their.likest.get(origin);
    if (counterpart && my.likest.get(origin) === rule) return [];
    return mergeRule(origin, { mine: rule, theirs: counterpart }, settle) ?? [];
  });
  const added = fromMine.filter((rule) => !fromTheirs.some((other) => isSameRule(rule, other)));
  return [...fromTheirs, ...added.map(({ id, ...rule }) => rule)];
}

function withSourceGathered(fields: Fields): Fields {
  const record: Fields & { source?: Fields } = {};
  for (const [field, value] of Object.entries(fields)) {
    if (!field.startsWith(SOURCE_PREFIX)) record[field] = value;
    else record.source = { ...record.source, [field.slice(SOURCE_PREFIX.length)]: value };
  }
  return record;
}

/**
 * Merges checked drafts field by field, and their rules one by one. `choices` settles the clashes,
 * which come in the same order whatever is chosen. One without a choice keeps what is saved: theirs.
 */
export function mergeEdits<Draft extends object>(
  versions: Versions<Draft>,
  choices: Readonly<Record<number, MergeSide>> = {},
): { merged: Draft; clashes: EditClash[] } {
  const clashes: EditClash[] = [];
  const settle: Settle = (field, values) => {
    const side = choices[clashes.length] ?? "theirs";
    clashes.push({ field, ...values });
    return values[side];
  };
  const each = <Part>(partOf: (draft: Draft & { rules?: RuleDraft[] }) => Part) => ({
    start: partOf(versions.start),
    mine: partOf(versions.mine),
    theirs: partOf(versions.theirs),
  });
  const fields = each(({ rules, ...rest }) => fieldsOf(rest));
  const rules = each((draft) => draft.rules ?? []);
  const merged = withSourceGathered(mergeFields(fields, settle));
  if ("rules" in versions.theirs) merged.rules = mergeRules(rules, settle);
  return { merged: merged as Draft, clashes };
}
