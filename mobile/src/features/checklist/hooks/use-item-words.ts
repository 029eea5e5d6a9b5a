import { clockText, cardFactsAt, caveatsAt } from "@kvarter/core";
import type { ChecklistItem, Instant, Rule, Terms } from "@kvarter/core";
import { useTranslation } from "react-i18next";
import { usePhrases } from "@/hooks/use-phrases";
import type { Place } from "@/shared/place/use-place";
import { billFor } from "@/shared/stay/bill";

export interface ItemWords {
  title: string;
  notes: string[];
}

type Notes = (string | false | null | undefined)[];

export function useItemWords(place: Place, arrival: Instant, now: Instant) {
  const { carPark, timeline } = place;
  const { t } = useTranslation("checklist");
  const phrases = usePhrases();

  const limitOf = (terms: Terms) =>
    phrases.terms({ ...terms, status: "time_limited", priceRule: null, freeMinutes: 0 });

  const priceOf = (terms: Terms) =>
    terms.pricePerHourDkk !== null &&
    phrases.terms({ ...terms, status: "paid", maxMinutes: null, freeMinutes: 0 });

  function howToPay(rule: Rule): Notes {
    const { code, payee } = billFor(place, rule);
    const ways = payee?.paymentMethods.map(phrases.wayToPay).join(", ");
    return [
      ...phrases.priceDetails(rule),
      carPark?.entryMethod &&
        t("notes.entry", { method: phrases.names.entryMethod[carPark.entryMethod] }),
      ways ? t("notes.payWith", { ways }) : t("notes.payBySign"),
      code && t("notes.zoneCode", { code }),
    ];
  }

  function doubts({ at, terms }: ChecklistItem): Notes {
    const cardFacts = cardFactsAt(timeline, at);
    if (terms.status === "no_data") return [phrases.card(cardFacts).headline, t("notes.notFree")];
    return phrases.doubts(cardFacts);
  }

  function notes(item: ChecklistItem): Notes {
    const { kind, terms } = item;
    switch (kind) {
      case "pay":
        // Free minutes have an item of their own.
        return [priceOf(terms), ...howToPay({ ...terms.priceRule!, freeMinutes: 0 })];
      case "paid_from":
        if (timeline.termsAt(arrival).priceRule) return [priceOf(terms)];
        return [priceOf(terms), ...howToPay(terms.priceRule!)];
      case "customers":
      case "charging":
      case "marked_bays":
      case "registration":
        return [
          t(`notes.${kind}`),
          item.at > arrival && t("notes.appliesFrom", { time: phrases.moment(item.at, now) }),
        ];
      case "price_rises":
        return [priceOf(terms)];
      case "check_sign":
        return doubts(item);
      case "move_for_limit":
        return [
          terms.maxMinutes !== null &&
            phrases.whoseLimit(caveatsAt(timeline, item.at), limitOf(terms)),
        ];
      case "move_for_ban":
        return [phrases.terms(terms)];
      case "limit_ends":
        return [t("notes.limit_ends", { terms: phrases.terms(terms) })];
      case "look_around":
        return [
          t("notes.look_around"),
          carPark?.access === "customers" && phrases.names.access.customers,
        ];
      case "free":
      case "free_until":
      case "free_after":
      case "limit_from":
        return [];
      default:
        return [t(`notes.${kind}`)];
    }
  }

  return (item: ChecklistItem): ItemWords => ({
    title: t(`items.${item.kind}`, {
      time: phrases.moment(item.at, now),
      clock: clockText(item.at),
      limit: limitOf(item.terms),
      duration: phrases.duration(item.terms.freeMinutes),
      operator: billFor(place, item.terms.priceRule).payee?.name ?? t("theOperator"),
    }),
    notes: notes(item).filter((note): note is string => Boolean(note)),
  });
}
