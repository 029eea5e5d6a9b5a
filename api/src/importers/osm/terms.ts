// What the tags of a lot, or of one side of a street, ask of a visitor.
import { DAY_MINUTES, LONGEST_LIMIT_MINUTES, TEXT_LIMITS } from "@kvarter/core";
import { always, overlay, readOpeningHours, ruleContent, timeLimit } from "@kvarter/core";
import type { Condition, Gap, RuleContent, Statement } from "@kvarter/core";
import { Skip } from "../refusals.ts";
import { gap, type ZoneTerms } from "../zone-terms.ts";
import { minutesOf, priceOf, type Price } from "./amounts.ts";
import { clausesOf } from "./conditional.ts";
import { inPlainWords } from "./plain-words.ts";

/** From the most general to the most particular. */
const ACCESS_KEYS = ["access", "vehicle", "motor_vehicle", "motorcar"] as const;

/** What the tags say of one minute. */
interface Facts extends Record<(typeof ACCESS_KEYS)[number], "open" | "customers" | "reserved"> {
  restriction: "none" | "ban" | "charging";
  maxstay: "none" | number;
  fee: "none" | { freeMinutes?: number };
  charge: Price | { priceUnknown: true; note?: string };
}
type Key = keyof Facts;

/** Reads a word, or a list of them, as the first of the meanings that one of them has. */
const wordReader =
  <Meaning extends string>(meanings: Record<Meaning, string>) =>
  (value: string) => {
    const given = value.toLowerCase().split(/ ?; ?/);
    const isMeant = (meaning: Meaning) =>
      meanings[meaning].split(" ").some((it) => given.includes(it));
    return (Object.keys(meanings) as Meaning[]).find(isMeant);
  };

const readAccess = wordReader({
  open: "yes public permissive designated destination motorcar unknown",
  customers: "customers customer visitors guests",
  reserved: "private permit no residents employees delivery disabled military psv bus hgv",
});
const readYesOrNo = wordReader({ yes: "yes", none: "no none unlimited" });

/** Each gives nothing for a value that it does not understand. */
const READERS: { [K in Key]: (value: string) => Facts[K] | undefined } = {
  access: readAccess,
  vehicle: readAccess,
  motor_vehicle: readAccess,
  motorcar: readAccess,
  restriction: wordReader({
    ban: "no_parking no_stopping no_standing loading_only",
    charging: "charging_only",
    none: "none no",
  }),
  maxstay(value) {
    const minutes = minutesOf(value) ?? Infinity;
    if (readYesOrNo(value) === "none") return "none";
    return minutes <= LONGEST_LIMIT_MINUTES ? minutes : undefined;
  },
  fee(value) {
    const answer = readYesOrNo(value);
    return answer === "yes" ? {} : answer;
  },
  charge: (value) => priceOf(value) ?? { priceUnknown: true, note: value },
};

const KEYS = Object.keys(READERS) as Key[];

/** Every tag that bears on the terms. */
export const TERM_TAGS = KEYS.flatMap((key) => [key, `${key}:conditional`]);

export type TermTags = Partial<Record<string, string>>;

/** Moves what mappers write in `fee` to where it belongs, and settles `access=no, motorcar=yes`. */
function tidied(given: TermTags): TermTags {
  const tags = { ...given };
  const { fee } = given;
  if (fee && readOpeningHours(fee)?.length) {
    tags.fee = "no";
    tags["fee:conditional"] = [`yes @ (${fee})`, given["fee:conditional"] ?? []].flat().join("; ");
  } else if (fee && /[1-9][\d.,]* ?(kr|dkk)|(kr\.?|dkk) ?[1-9]/i.test(fee)) {
    tags.fee = "yes";
    tags.charge ??= fee;
  }
  ACCESS_KEYS.forEach((key, index) => {
    const outranked = ACCESS_KEYS.slice(index + 1).some((it) => readAccess(given[it] ?? ""));
    if (given[key] === "no" && outranked) delete tags[key];
  });
  return tags;
}

function statementsOf(tags: TermTags) {
  const statements: Statement<Partial<Facts>>[] = [];
  const gaps: Gap[] = [];
  for (const key of KEYS) {
    const unread = (text: string) =>
      gaps.push(gap(key === "fee" ? "fee_unknown" : "unread_text", inPlainWords(key, text)));
    const [plain, conditional] = [tags[key], tags[`${key}:conditional`]];
    const usual = plain && READERS[key](plain);
    if (usual) statements.push({ hours: [always()], fact: { [key]: usual } });
    else if (plain) unread(plain);

    const afterUsual = statements.length;
    for (const { text, value, condition } of conditional ? clausesOf(conditional) : []) {
      const meaning = READERS[key](value);
      if (condition?.hours.length === 0) continue;
      if (!condition || !meaning) unread(text);
      else if (!condition.stay) statements.push({ ...condition, fact: { [key]: meaning } });
      else {
        // Both "yes @ stay > 2 hours" and "no @ stay < 2 hours" give two hours free. The second
        // must not bring back a fee that an earlier clause has lifted, so it goes before them all.
        const { longer, minutes } = condition.stay;
        const freeTime = { ...condition, fact: { fee: { freeMinutes: minutes } } };
        if (key !== "fee" || longer === (meaning === "none") || minutes > DAY_MINUTES) unread(text);
        else statements.splice(longer ? statements.length : afterUsual, 0, freeTime);
      }
    }
  }
  return { statements, gaps };
}

const isDue = (fee?: Facts["fee"]) => typeof fee === "object";

function dutyOf(facts: Partial<Facts>, feeIsStated: boolean): Partial<RuleContent> | null {
  const { restriction, maxstay, fee, charge = { priceUnknown: true } } = facts;
  const access = ACCESS_KEYS.map((key) => facts[key]);
  if (restriction === "ban") return { noParking: true };
  if (access.includes("reserved")) return { noParking: true, reservedFor: "permit" };
  const paid = feeIsStated ? isDue(fee) : "pricePerHourDkk" in charge;
  const duty = {
    ...(typeof maxstay === "number" && timeLimit(maxstay)),
    ...(paid && { ...charge, ...(isDue(fee) && fee) }),
    ...(access.includes("customers") && { conditions: ["customers"] as Condition[] }),
  };
  return Object.keys(duty).length > 0 ? duty : null;
}

/** A rule of its own, since an electric car that may use the bay is still bound by fee and limit. */
const CHARGING_BAY: Partial<RuleContent> = {
  noParking: true,
  reservedFor: "electric",
  conditions: ["charging"],
};

/** What is not understood changes no rule. It becomes a gap, with the mapper's words. */
export function termsOfTags(tags: TermTags): ZoneTerms {
  const overlong = TERM_TAGS.find((key) => (tags[key] ?? "").length > TEXT_LIMITS.note);
  if (overlong) throw new Skip("bad_value", overlong);

  const { statements, gaps } = statementsOf(tidied(tags));
  // The last statement that fits wins.
  const whenever = <Outcome extends object>(outcomeOf: (facts: Partial<Facts>) => Outcome | null) =>
    overlay(statements, (facts) => outcomeOf(Object.assign({}, ...facts)));
  const feeIsStated = statements.some(({ fact }) => isDue(fact.fee));
  const rules = [
    ...whenever((facts) => dutyOf(facts, feeIsStated)),
    ...whenever(({ restriction }) => (restriction === "charging" ? CHARGING_BAY : null)),
  ];
  const feeIsKnown = tags.fee && !gaps.some(({ reason }) => reason === "fee_unknown");
  if (feeIsKnown && statements.some(({ fact }) => fact.fee === "none")) {
    gaps.unshift(gap("no_fee_in_osm"));
  }
  // No sizes means every size, and is shorter on the way to a phone.
  return { rules: rules.map((rule) => ruleContent({ ...rule, allowedSizes: [] })), gaps };
}
