import type { RuleContent } from "../model/catalogue.ts";
import { ruleContent } from "../model/rules.ts";
import { readSign } from "../sign/read-sign.ts";
import { plateLines, type PlateLine } from "./plate-lines.ts";
import { forbids, type PostedSign, type SignFace, type VehicleSymbol } from "./signpost.ts";
import { binding, reservation, sparing } from "./symbols.ts";

/** What the symbols do for the vehicles that they show. */
type SymbolEffect = "reserved" | "banned" | "let_off_ban" | "let_off_duty" | "unclear";

/** Why a sign whose words were all understood still gives no clear answer. */
type Puzzle =
  "scope_missing" | "only_under_ban" | "duty_under_ban" | "duty_missing" | "terms_missing";

export interface PlateReading {
  lines: (PlateLine & { understood: boolean })[];
  symbolEffect: SymbolEffect | null;
  rules: RuleContent[];
  unread: string[];
  puzzle: Puzzle | null;
}

const BAN = { noParking: true };

/** Bays are kept for these, so a ban on them alone is more likely a misread "except". */
const FAVOURED: VehicleSymbol[] = ["electric", "disabled", "taxi"];

/** Unlike a plain P, these only announce the terms that are written on them. */
const NEED_TERMS: SignFace[] = ["zone", "private"];

const namesDuty = (lines: PlateLine[], aspects: string[]) =>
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
    return { rules: [...rules, ...binding(ruleContent(BAN), symbols)], unread };
  }
  const tailored = rules.flatMap((rule) => {
    if (effect === "banned" && rule.noParking) return binding(rule, symbols);
    const liftedBy = rule.noParking ? "let_off_ban" : "let_off_duty";
    return effect === liftedBy ? sparing(rule, symbols) : rule;
  });
  return { rules: tailored, unread };
}

export function readPlate(sign: PostedSign): PlateReading {
  const lines = plateLines(sign);
  const text = lines.flatMap(({ plainText }) => plainText ?? []).join("\n");
  const symbolEffect = effectOf(sign, text);
  const { rules, unread: doubted } = readWithSymbols(sign, text, symbolEffect);

  // With nothing asked, readSign doubts the hours. They are clear; it is the duty that is missing.
  const allTimes = lines.every(({ source }) => typeof source === "string" && source !== "limit");
  const pieces = allTimes ? [] : doubted.flatMap((words) => words.split("\n")).filter(Boolean);
  const unreadIn = ({ source, text, plainText }: PlateLine) => {
    const found = plainText === null ? [text] : pieces.filter((piece) => plainText.includes(piece));
    return typeof source === "string" && found.length > 0 ? [text] : found;
  };
  // A text that is too long is doubted as a whole, and so in none of its lines.
  const named = lines.flatMap(unreadIn);
  const unread = [...new Set(named.length > 0 ? named : pieces)];

  const puzzles: [Puzzle, boolean][] = [
    [sign.scope ? "only_under_ban" : "scope_missing", symbolEffect === "unclear"],
    ["duty_missing", allTimes && doubted.length > 0],
    ["terms_missing", NEED_TERMS.includes(sign.face) && rules.length + unread.length === 0],
    [
      "duty_under_ban",
      forbids(sign.face) && !symbolEffect && namesDuty(lines.slice(0, 1), ["limit", "price"]),
    ],
  ];
  return {
    lines: lines.map((line) => ({ ...line, understood: unreadIn(line).length === 0 })),
    symbolEffect,
    rules,
    unread,
    puzzle: puzzles.find(([, holds]) => holds)?.[0] ?? null,
  };
}
