import type { RuleContent } from "../../model/catalogue.ts";
import { VEHICLE_SIZES } from "../../model/driver.ts";
import { ruleContent } from "../../model/rules.ts";
import { question, type SignQuestion } from "../text/doubts.ts";
import { excerpt, readSign, readText } from "../text/read-sign.ts";
import { isDuty, type WordMeaning } from "../text/token.ts";
import {
  isException,
  isHours,
  meaningsIn,
  plateLines,
  runningText,
  within,
} from "./plate-lines.ts";
import type { PlateLine } from "./plate-lines.ts";
import { forbids, type PostedSign, type SignFace, type VehicleSymbol } from "./signpost.ts";
import { onlyFor, reservation, exceptFor } from "./vehicle-symbols.ts";

/** What the symbols do for the vehicles that they show. */
type SymbolEffect = "reserved" | "banned" | "let_off_ban" | "let_off_duty" | "unclear";

/** Why a sign whose words were all understood still gives no clear answer. */
type Ambiguity =
  "scope_missing" | "only_under_ban" | "duty_under_ban" | "duty_missing" | "terms_missing";

export interface PlateReading {
  lines: (PlateLine & { state: "understood" | "in_question" | "unread" })[];
  symbolEffect: SymbolEffect | null;
  rules: RuleContent[];
  unread: string[];
  ambiguity: Ambiguity | null;
  /** Answered or not. The hours of an open one are in no rule. */
  questions: SignQuestion[];
}

const BAN = { noParking: true };

/** Bays are kept for these, so a ban on them alone is more likely a misread "except". */
const FAVOURED: VehicleSymbol[] = ["electric", "disabled", "taxi"];

/** Unlike a plain P, these only announce the terms that are written on them. */
const NEED_TERMS: SignFace[] = ["zone", "private"];

const says = (lines: PlateLine[], test: (word: WordMeaning) => boolean) =>
  lines.some(({ meanings }) => meanings.some(test));

export const speaksOfPayment = ({ lines }: PlateReading) =>
  says(
    lines,
    (word) => isDuty(word, "price") || word.kind === "free_period" || word.kind === "amount",
  );

export const saysPrivate = ({ lines }: PlateReading) =>
  says(lines, (word) => word.kind === "aside" && word.topic === "private");

function effectOf({ face, symbols, scope }: PostedSign, text: string): SymbolEffect | null {
  if (symbols.length === 0) return null;
  if (!scope) return "unclear";
  if (forbids(face)) {
    if (scope === "except") return "let_off_ban";
    return symbols.some((symbol) => FAVOURED.includes(symbol)) ? "unclear" : "banned";
  }
  if (scope === "only") return "reserved";
  const asks = (rule: RuleContent) => !rule.noParking && rule.pricePerHourDkk !== 0;
  return readSign(text).rules.some(asks) ? "let_off_duty" : "banned";
}

function withSymbols(
  rules: RuleContent[],
  { face, symbols }: PostedSign,
  effect: SymbolEffect | null,
) {
  if (effect === "banned" && !forbids(face))
    return [...rules, ...onlyFor(ruleContent(BAN), symbols)];
  return rules.flatMap((rule) => {
    if (effect === "banned" && rule.noParking) return onlyFor(rule, symbols);
    const liftedBy = rule.noParking ? "let_off_ban" : "let_off_duty";
    return effect === liftedBy ? exceptFor(rule, symbols) : rule;
  });
}

function shownDuty({ face, symbols }: PostedSign, effect: SymbolEffect | null) {
  if (forbids(face)) return BAN;
  return effect === "reserved" ? reservation(symbols) : undefined;
}

/** Tapped hours have no place among the lines. Under an exception, they would be the exception's. */
function whoseHours(sign: PostedSign, lines: PlateLine[], effect: SymbolEffect | null) {
  const hours = lines.filter(isHours).map(({ text }) => text);
  const excepts = effect?.startsWith("let_off") || says(lines, isException);
  return excepts && hours.length > 0
    ? question("hours_above", hours.join(" "), sign.answers)
    : null;
}

const sparesSome = ({ exemptFuels, allowedSizes }: RuleContent) =>
  exemptFuels.length > 0 || allowedSizes.length < VEHICLE_SIZES.length;

export const isOpenQuestion = ({ answer }: SignQuestion) => answer === undefined;

export function readPlate(sign: PostedSign): PlateReading {
  const entered = plateLines(sign);
  const symbolEffect = effectOf(sign, runningText(entered).text);
  const placing = whoseHours(sign, entered, symbolEffect);
  const hoursCount = !placing || placing.answer;
  const { text, spans } = runningText(entered.filter((line) => hoursCount || !isHours(line)));
  const read = readText(text, {
    duty: shownDuty(sign, symbolEffect),
    isPrivate: sign.face === "private",
    answers: sign.answers,
  });
  const saidRed = entered
    .filter((line) => line.red && !isHours(line))
    .map(({ text }) => question("red", text, sign.answers));
  const raised = [...(placing ? [placing] : []), ...saidRed, ...read.questions];
  const questions = [...new Map(raised.map((each) => [each.key, each])).values()];
  const asked = questions.filter(isOpenQuestion);
  // Hours in which one may not even stop do not narrow the ban on parking above them.
  const addsToBan =
    sign.face === "no_parking" &&
    says(entered.slice(0, 1), (word) => word.kind === "duty" && word.topic === "no_stopping");
  const rules = withSymbols(
    [...(addsToBan ? [ruleContent(BAN)] : []), ...read.rules],
    sign,
    symbolEffect,
  );

  // With nothing asked, the reader doubts the hours. They are clear; it is the duty that is missing.
  const onlyHours = entered.every(isHours);

  /** The doubted words of a line, as the driver sees them on the plate. */
  function doubtedIn(line: PlateLine): string[] {
    const span = spans.get(line);
    // No rule can spare a vehicle for only some of its hours.
    if (line.mistyped || (!span && (asked[0] === placing || rules.some(sparesSome))))
      return [line.text];
    if (!span || onlyHours) return [];
    return read.unread
      .filter(within(span))
      .map(({ from, to }) =>
        isHours(line) || line.red
          ? line.text
          : excerpt(text.slice(Math.max(from, span.from), Math.min(to, span.to))),
      );
  }

  const unread = new Set<string>();
  const lines = entered.map((line): PlateReading["lines"][number] => {
    const doubted = doubtedIn(line);
    const lost = doubted.filter(
      (words) => line.mistyped || !asked.some((it) => it.text.includes(words)),
    );
    lost.forEach((words) => unread.add(words));
    const span = spans.get(line);
    return {
      ...line,
      meanings: span ? meaningsIn(span, read.words) : line.meanings,
      state: lost.length > 0 ? "unread" : doubted.length > 0 ? "in_question" : "understood",
    };
  });
  const leadsWithDuty = says(
    entered.slice(0, 1),
    (word) => isDuty(word, "limit") || isDuty(word, "price"),
  );
  const ambiguities: [Ambiguity, boolean][] = [
    [sign.scope ? "only_under_ban" : "scope_missing", symbolEffect === "unclear"],
    ["duty_missing", onlyHours && read.unread.length > 0 && asked.length === 0],
    [
      "terms_missing",
      NEED_TERMS.includes(sign.face) && rules.length + unread.size + asked.length === 0,
    ],
    ["duty_under_ban", forbids(sign.face) && !symbolEffect && leadsWithDuty],
  ];
  const ambiguity = ambiguities.find(([, holds]) => holds)?.[0] ?? null;
  return { lines, symbolEffect, rules, unread: [...unread], ambiguity, questions };
}
