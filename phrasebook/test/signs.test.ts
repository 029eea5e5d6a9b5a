import { bareSign, readSignpost } from "@kvarter/core";
import { expect, test } from "vitest";
import { phrasebook } from "../src/index.ts";

function explained(words, language) {
  const signs = [{ ...bareSign("parking"), words }];
  const [{ lines }] = readSignpost({ signs, noPaymentSeen: true }, []).plates;
  return lines.map(({ meanings }) => phrasebook(language).signLine(meanings).replace(/\s/g, " "));
}

const BOARD = `Første time gratis
2. time 10 kr.
Derefter 20 kr. pr. påbegyndt time
Max 90 kr. pr. dag
8-18 (8-14)
Juli undtaget
Kun for kunder
Parkering forbudt
for lastbiler
Kontrolafgift 795 kr.`;

test("each line of a sign is explained in English", () => {
  expect(explained(BOARD, "en")).toMatchInlineSnapshot(`
    [
      "First hour · No charge",
      "From 1 h to 2 h of the stay · 10 kr",
      "After that · 20 kr/h · Each started hour is paid in full",
      "At most 90 kr a day",
      "Mon–Fri · 08:00–18:00 · Sat · 08:00–14:00",
      "1 Aug – 30 Jun every year",
      "Customers only",
      "No parking · Only for other vehicles, such as lorries or trailers",
      "No parking · Only for other vehicles, such as lorries or trailers",
      "The fine for breaking the terms, not a price",
    ]
  `);
});

test("and in Danish", () => {
  expect(explained(BOARD, "da")).toMatchInlineSnapshot(`
    [
      "Første time · Ingen betaling",
      "Fra 1 t til 2 t af opholdet · 10 kr.",
      "Derefter · 20 kr./t · Hver påbegyndt time betales fuldt ud",
      "Højst 90 kr. pr. dag",
      "Man.–fre. · 08:00–18:00 · Lør. · 08:00–14:00",
      "1. aug. – 30. jun. hvert år",
      "Kun for kunder",
      "Parkering forbudt · Gælder kun andre køretøjer, fx lastbiler eller påhæng",
      "Parkering forbudt · Gælder kun andre køretøjer, fx lastbiler eller påhæng",
      "Afgiften for at bryde vilkårene, ikke en pris",
    ]
  `);
});

test("bare hours are the weekdays', also above a line that names other days", () => {
  expect(explained("2 timer\n8-18\n(8-14)\nsøndag 10-16", "en")[1]).toBe("Mon–Fri · 08:00–18:00");
});

test("names, small print and a broken word are explained too", () => {
  const board =
    "Skagen Havn\nFørste time gratis\nNæste 2 timer 10 kr/t\nDerefter 20 kr/t\nVi modtager ikke kontanter\nFri-\nhøjde 2,1 m";
  expect(explained(board, "en")).toMatchInlineSnapshot(`
    [
      "The name of the place, or of whoever runs it",
      "First hour · No charge",
      "After that, for 2 hours · 10 kr/h",
      "After that · 20 kr/h",
      "About ways to pay",
      "The greatest height, length or weight allowed",
      "The greatest height, length or weight allowed",
    ]
  `);
  expect(explained(board, "da")).toMatchInlineSnapshot(`
    [
      "Navnet på stedet eller på den, der driver det",
      "Første time · Ingen betaling",
      "Derefter i 2 timer · 10 kr./t",
      "Derefter · 20 kr./t",
      "Om måder at betale på",
      "Største tilladte højde, længde eller vægt",
      "Største tilladte højde, længde eller vægt",
    ]
  `);
});

test("a deadline to pay, a ticket and the way to face are each named", () => {
  const board = "20 kr/time\nBetal inden 48 timer\nHusk billet\nBak ind i båsen";
  expect(explained(board, "en").slice(1)).toEqual([
    "Pay within 48 hours",
    "You must get a ticket",
    "Says which way the car must face",
  ]);
});
