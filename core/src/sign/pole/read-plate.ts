import type { RuleContent } from "../../model/catalogue.ts";
import { ruleContent } from "../../model/rules.ts";
import { readSign } from "../text/read-sign.ts";
import type { Aspect } from "../text/token.ts";
import { isHours, plateLines, type PlateLine } from "./plate-lines.ts";
import { forbids, type PostedSign, type SignFace, type VehicleSymbol } from "./signpost.ts";
import { onlyFor, reservation, exceptFor } from "./vehicle-symbols.ts";

/** What the symbols do for the vehicles that they show. */
type SymbolEffect = "reserved" | "banned" | "let_off_ban" | "let_off_duty" | "unclear";

/** Why a sign whose words were all understood still gives no clear answer. */
type Ambiguity =
  | "scope_missing"
  | "only_under_ban"
  | "duty_under_ban"
  | "duty_missing"
  | "terms_missing"
  | "whose_hours";

export interface PlateReading {
  lines: (PlateLine & { understood: boolean })[];
  symbolEffect: SymbolEffect | null;
  rules: RuleContent[];
  unread: string[];
  ambiguity: Ambiguity | null;
}

const BAN = { noParking: true };

/** Bays are kept for these, so a ban on them alone is more likely a misread "except". */
const FAVOURED: VehicleSymbol[] = ["electric", "disabled", "taxi"];

/** Unlike a plain P, these only announce the terms that are written on them. */
const NEED_TERMS: SignFace[] = ["zone", "private"];

const namesDuty = (lines: PlateLine[], aspects: Aspect[]) =>
  lines.some(({ meanings }) =>
    meanings.some((word) => word.kind === "duty" && aspects.includes(word.aspect)),
  );

export const speaksOfPayment = ({ lines }: PlateReading) => namesDuty(lines, ["price"]);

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

function readWithSymbols({ face, symbols }: PostedSign, text: string, effect: SymbolEffect | null) {
  const reserved = effect === "reserved" ? reservation(symbols) : undefined;
  const { rules, unread } = readSign(text, { duty: forbids(face) ? BAN : reserved });
  if (effect === "banned" && !forbids(face)) {
    return { rules: [...rules, ...onlyFor(ruleContent(BAN), symbols)], unread };
  }
  const tailored = rules.flatMap((rule) => {
    if (effect === "banned" && rule.noParking) return onlyFor(rule, symbols);
    const liftedBy = rule.noParking ? "let_off_ban" : "let_off_duty";
    return effect === liftedBy ? exceptFor(rule, symbols) : rule;
  });
  return { rules: tailored, unread };
}

/** Hours that take their days from above run on in that line: "alle dage", "1 time 8-18". */
function runningText(lines: PlateLine[]): string {
  const runsOn = (line: PlateLine) => isHours(line) && line.plainText === line.text;
  return lines
    .map((line) => (runsOn(line) ? " " : "\n") + line.plainText)
    .join("")
    .trim();
}

const isTyped = ({ source }: PlateLine) => typeof source === "number";

/** Each doubted run of words as the driver sees it on the plate, with the line that it is in. */
function locate(doubted: string[], lines: PlateLine[]) {
  const pieces = doubted.flatMap((words) => words.split("\n")).filter(Boolean);
  return pieces.map((piece) => {
    const holders = lines.filter(({ plainText }) => plainText.includes(piece));
    const line = holders.findLast(isTyped) ?? holders[0];
    return { line, text: line && !isTyped(line) ? line.text : piece };
  });
}

export function readPlate(sign: PostedSign): PlateReading {
  const lines = plateLines(sign);
  const text = runningText(lines);
  const symbolEffect = effectOf(sign, text);
  const { rules, unread: doubted } = readWithSymbols(sign, text, symbolEffect);

  // With nothing asked, readSign doubts the hours. They are clear; it is the duty that is missing.
  const onlyHours = lines.every(isHours);
  const unread = [
    ...lines.filter(({ mistyped }) => mistyped).map((line) => ({ line, text: line.text })),
    ...locate(onlyHours ? [] : doubted, lines),
  ];
  const leadsWithDuty = namesDuty(lines.slice(0, 1), ["limit", "price"]);
  const excepts =
    symbolEffect?.startsWith("let_off") ||
    lines.some(({ meanings }) => meanings.some(({ kind }) => kind === "exception"));
  const ambiguities: [Ambiguity, boolean][] = [
    [sign.scope ? "only_under_ban" : "scope_missing", symbolEffect === "unclear"],
    ["duty_missing", onlyHours && doubted.length > 0],
    ["terms_missing", NEED_TERMS.includes(sign.face) && rules.length + unread.length === 0],
    ["duty_under_ban", forbids(sign.face) && !symbolEffect && leadsWithDuty],
    ["whose_hours", excepts && lines.some(isHours) && !sign.hoursAboveException],
  ];
  return {
    lines: lines.map((line) => ({ ...line, understood: !unread.some((run) => run.line === line) })),
    symbolEffect,
    rules,
    unread: [...new Set(unread.map((run) => run.text))],
    ambiguity: ambiguities.find(([, holds]) => holds)?.[0] ?? null,
  };
}
