import {
  clockText,
  type Caveats,
  type CardFacts,
  type Instant,
  type SpotFacts,
  type Status,
} from "@kvarter/core";
import type { Vocabulary } from "./english.ts";
import { placePhrases } from "./places.ts";
import { rulePhrases } from "./rules.ts";
import { capitalised, joinWithDots, nonEmpty } from "./sentence.ts";
import { termsFragments, termsPhrases } from "./terms.ts";
import { timePhrases } from "./times.ts";

/** What is said in large type. */
export interface Answer {
  headline: string;
  /** `status` is the one whose colour the figure takes. */
  figure: { value: string; caption: string; status: Status } | null;
  follows: string | null;
}

/** Something that a driver must know besides the card's headline. */
export interface Remark {
  /** Tells a screen which icon and colour to give it. */
  kind: "price" | "limit" | "ban" | "doubt" | "bay" | "condition" | "diesel";
  text: string;
  /** The same in large type, where it weighs as much as the headline: a limit beside a price. */
  large?: Answer;
}

export function remarkPhrases(words: Vocabulary) {
  const { moment, dayUnlessSame } = timePhrases(words);
  const { price, limit, ban } = termsFragments(words);
  const { change } = termsPhrases(words);
  const { condition, priceDetails } = rulePhrases(words);
  const { openState } = placePhrases(words);
  const say = words.card;

  function deadlineFigure(moveBy: Instant, at: Instant): Answer["figure"] {
    const over = moveBy <= at;
    return {
      value: clockText(moveBy),
      caption: nonEmpty([over ? say.ranOut : say.moveBy, dayUnlessSame(moveBy, at)]).join(" "),
      status: over ? "no_parking" : "time_limited",
    };
  }

  /** Puts the larger zone's name before what is said of a limit that is not the spot's own. */
  function whoseLimit({ borrowedLimit }: Caveats, text: string): string {
    if (!borrowedLimit || !text) return text;
    return `${say.asAWhole(borrowedLimit.from)}: ${text.charAt(0).toLowerCase()}${text.slice(1)}`;
  }

  /** What to do about limit and disc, leaving out what the headline and the figure say. */
  function stayRemarks(facts: CardFacts): Remark[] {
    const { at, terms, stay, figure, laterRestriction, borrowedLimit } = facts;
    if (terms.status === "no_parking") return [];
    const limitIsHeadline = terms.status === "time_limited";
    const parked = stay.arrival < at && (stay.discTime !== null || stay.moveReason === "limit");
    const disc =
      stay.discTime !== null && (parked ? say.discAt : say.setDisc)(clockText(stay.discTime));
    const maximum = !limitIsHeadline && terms.maxMinutes !== null && limit(terms.maxMinutes);
    const onArrival = [
      limitIsHeadline && !terms.incomplete && say.noCharge,
      parked && say.arrived(moment(stay.arrival, at)),
      terms.discRequired && disc,
    ];
    const alreadySaid = (figure && "at" in figure) || laterRestriction?.start === stay.moveBy;
    const moveBy = alreadySaid ? null : stay.moveBy;
    const discAhead = !terms.discRequired && disc;
    const deadline =
      moveBy !== null && `${moveBy > at ? say.moveBy : say.ranOut} ${moment(moveBy, at)}`;

    const line = (...parts: (string | false)[]) => whoseLimit(facts, joinWithDots(...parts));
    const forcedNow = !laterRestriction;
    const toDo = [...onArrival, forcedNow && discAhead];
    const now: Remark = { kind: "limit", text: line(maximum, ...toDo, forcedNow && deadline) };
    if (maximum && terms.status === "paid" && !borrowedLimit) {
      now.large = {
        headline: capitalised(maximum),
        figure: forcedNow && moveBy !== null ? deadlineFigure(moveBy, at) : null,
        follows: joinWithDots(...toDo) || null,
      };
    }
    if (!laterRestriction) return [now];
    const restriction = { ...laterRestriction.terms, priceRule: null, freeMinutes: 0 };
    const cause = change({ ...laterRestriction, terms: restriction }, at, terms);
    const kind = stay.moveReason ?? "limit";
    const join = kind === "limit" ? line : joinWithDots;
    return [now, { kind, text: join(cause, discAhead, deadline) }];
  }

  /** Each reason to check the sign, with the publisher's words. */
  function doubts({ doubts: all, borrowedLimit }: Caveats): string[] {
    const ownLimit = borrowedLimit && say.ownLimitUnknown[borrowedLimit.atKerb ? "kerb" : "place"];
    return [...new Set(all.map(({ reason }) => reason))].map((reason) => {
      const texts = nonEmpty(all.map((doubt) => doubt.reason === reason && doubt.text));
      const doubt = (reason === "limit_unknown" && ownLimit) || words.doubts[reason];
      return nonEmpty([doubt, texts.map(words.quoted).join(", ")]).join(": ");
    });
  }

  function remarks(facts: CardFacts & Partial<SpotFacts>, previewing: boolean): Remark[] {
    const { at, terms, laterPayment, opening } = facts;
    const prices = terms.priceRule ? priceDetails(terms.priceRule) : [];
    if (terms.status === "unknown" && terms.pricePerHourDkk !== null) {
      prices.unshift(joinWithDots(words.terms.paid, price(terms.priceRule!)));
    }
    if (laterPayment) prices.push(change(laterPayment, at));
    const bay = terms.heldBay && say.yourBay(ban(terms.heldBay, words.terms.reservedFor));
    const hours: Remark | null = opening && {
      kind: opening.open ? "limit" : "ban",
      text: openState(opening, at, previewing),
    };
    const warning = terms.status === "unknown" ? "" : `${say.checkSign}. `;
    return [
      ...doubts(facts).map((text, index): Remark => ({
        kind: "doubt",
        text: index === 0 ? warning + text : text,
      })),
      ...(bay ? [{ kind: "bay", text: capitalised(bay) } as const] : []),
      ...(hours ? [hours] : []),
      ...stayRemarks(facts).filter(({ text }) => text),
      ...nonEmpty([joinWithDots(...terms.conditions.map(condition))]).map((text): Remark => ({
        kind: "condition",
        text,
      })),
      ...prices.map((text): Remark => ({ kind: "price", text })),
      ...(facts.dieselTown ? [{ kind: "diesel", text: say.diesel } as const] : []),
    ];
  }

  return { deadlineFigure, doubts, remarks, whoseLimit };
}
