// The value of a KEY:conditional tag: "value @ condition; value @ condition".
import { always, readOpeningHours, type When } from "@kvarter/core";
import { minutesOf } from "./amounts.ts";

export interface Condition {
  /** None, if the condition does not concern a visitor. */
  hours: When[];
  /** "stay > 2 hours" */
  stay?: { longer: boolean; minutes: number };
}

interface Clause {
  text: string;
  value: string;
  /** Null if it is not understood. */
  condition: Condition | null;
}

/** Hours have semicolons of their own, so only one that has a value after it begins a clause. */
const NEXT_CLAUSE = /;(?=[^;@()]*@)/;
const STAY = /^(?:max)?stay ?([<>])=? ?(.+)$/;
/** Those who hold something that a visitor does not, and vehicles that are none of ours. */
const OTHERS =
  /^([\w:]+=)?(permit(_holders?)?|private|residents?|employees|members(hip)?|guest_card|disabled|delivery|emergency|taxi|psv|bus|hgv)$/;

const forVisitors = (text: string) =>
  text
    .split(" or ")
    .map((choice) => choice.split(";").filter((part) => !OTHERS.test(part.trim())))
    .flatMap((parts) => (parts.length > 0 ? parts.join(";") : []));

function readCondition(text: string): Condition | null {
  const bare = text
    .toLowerCase()
    .replace(/[()\s]+/g, " ")
    .trim();
  const terms = bare.split(" and ");
  if (terms.length > 1 && bare.includes(" or ")) return null;
  if (terms.some((term) => forVisitors(term).length === 0)) return { hours: [] };

  const times = terms.filter((term) => !STAY.test(term));
  const choices =
    times.length > 0 ? forVisitors(times.join(" ")).map(readOpeningHours) : [[always()]];
  if (!choices.every((hours) => hours !== null)) return null;
  if (times.length === terms.length) return { hours: choices.flat() };

  const [, sign, length] = STAY.exec(terms.filter((term) => STAY.test(term)).join(" "))!;
  const minutes = minutesOf(length!);
  return minutes ? { hours: choices.flat(), stay: { longer: sign === ">", minutes } } : null;
}

export function clausesOf(tag: string): Clause[] {
  return tag.split(NEXT_CLAUSE).map((text) => {
    const [value, ...condition] = text.split("@");
    return {
      text: text.trim(),
      value: value!.trim(),
      condition: readCondition(condition.join("@")),
    };
  });
}
