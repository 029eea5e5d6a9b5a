import { expect, test } from "vitest";
import { bareSign, readSignpost } from "../src/index.ts";
import { reading, reads } from "./support/sign-readings.ts";

reads("small print that sets no terms", [
  ["2 timer\nBak ind i båsen", "120m"],
  ["2 timer\nSmid ikke affald", "120m"],
  ["2 timer\nHusk at låse bilen", "120m"],
  ["2 timer\nKontrol hele døgnet", "120m"],
  ["20 kr/time\nRegistrer din parkering i EasyPark", "20kr +registration"],
  ["Betaling\n1 time gratis", "?kr free60"],
]);

reads("the times in small print may be meant for the terms", [
  ["2 timer 8-18\nParkeringsreglerne gælder dagligt", "12345 08-18 120m", "8-18", "dagligt"],
  [
    "Kun beboere 8-16\nParkeringsreglerne gælder hele døgnet",
    "12345 08-16 permit",
    "8-16",
    "hele døgnet",
  ],
]);

reads("small print that denies, or keeps the terms for a few", [
  ["2 timer\nHold ikke her ved snefald", "120m", "Hold ikke her ved snefald"],
  ["2 timer\nUndgå pladsen ved snerydning", "120m", "Undgå pladsen ved snerydning"],
  ["2 timer\nPladsen er låst", "120m", "Pladsen er låst"],
  ["Kun i egen bås", "", "Kun i egen bås"],
  ["Kun registrerede køretøjer", "", "Kun registrerede køretøjer"],
  ["Gratis parkering\nefter aftale med parkeringsvagten", "", "efter aftale med parkeringsvagten"],
  [
    "20 kr/time\n2 timer gratis\nmed kvittering fra Føtex",
    "20kr",
    "2 timer gratis",
    "med kvittering fra Føtex",
  ],
  ["20 kr/time\n2 timer gratis\nHusk kvittering", "20kr", "2 timer gratis"],
  ["Tesla parkering\nMax 1 time", "60m", "Tesla"],
  ["Delebilstation\n2 timer", "120m", "Delebilstation"],
  ["Hotellets parkering\nGratis", "", "Hotellets"],
  ["Kun aflevering af varer\n30 min", "30m", "Kun aflevering af varer"],
  ["2 timer\nPladsen skal være ryddet ved snefald", "120m", "Pladsen skal være ryddet ved snefald"],
  ["Kræver registrering hos boligforeningen", "", "Kræver registrering hos boligforeningen"],
  ["Varemodtagelse\n15 min", "15m", "Varemodtagelse"],
]);

reads("a word about paying needs a price", [
  [
    "Indtast nummerplade i betalingsautomaten",
    "+registration",
    "Indtast nummerplade i betalingsautomaten",
  ],
  ["2 timer\nKøb parkering på apcoa.dk", "120m", "Køb parkering på apcoa.dk"],
]);

reads("a ticket or a fine does not turn a limit into a tariff", [
  ["Max 2 timer gratis\nTræk billet", "?kr", "Max 2 timer gratis"],
  ["Træk billet\n2 timer gratis", "?kr", "2 timer gratis"],
  ["2 timer gratis\nDer opkræves afgift", "?kr", "2 timer gratis"],
  [
    "2 timer gratis\nKontrolafgift 795 kr\nBetales inden 14 dage",
    "?kr",
    "2 timer gratis",
    "Betales inden 14 dage",
  ],
  [
    "2 timer\nKontrolafgift 795 kr\nBetales inden 14 dage",
    "120m ?kr",
    "2 timer",
    "Betales inden 14 dage",
  ],
]);

reads("figures after a name may number houses or bays", [
  ["Kun for beboere på Strandvejen 2-10", "permit", "2-10"],
  ["Parkering forbudt ved Torvet 2-6", "ban", "ved Torvet 2-6"],
  ["Reserveret 1-12", "ban noted", "1-12"],
  ["Parkering forbudt på torvet kl. 6-15", "12345 06-15 ban"],
]);

reads("a board's bare hours may take in the weekend", [
  [
    "Kundeparkering\nMax 2 timer\nParkering forbudt mellem 22 og 06",
    "120m +customers; 12345 22-06 ban",
    "mellem 22 og 06",
  ],
  ["P-hus\n20 kr/time 6-24", "12345 06-24 20kr", "6-24"],
  ["Netto\n2 timer 7-22", "12345 07-22 120m", "7-22"],
  ["Kun med P-tilladelse 8-20\nKontrolafgift 795 kr", "12345 08-20 permit", "8-20"],
  ["20 kr/time 6-24\nBetal ved udkørsel", "12345 06-24 20kr", "6-24"],
  ["Parkering forbudt kl. 23-06", "12345 23-06 ban", "kl. 23-06"],
  ["Parkering forbudt 23-06", "12345 23-06 ban"],
  ["Netto\n2 timer 7-22 (7-20)", "12345 07-22 120m; 6 07-20 120m"],
  ["P-hus\n20 kr/time hverdage 6-24", "12345 06-24 20kr"],
]);

test("so may those under a private sign, unless they were entered as black", () => {
  const unreadOn = (face, more) =>
    readSignpost({ signs: [{ ...bareSign(face), ...more }] }, []).plates[0].unread;
  const words = "Max 2 timer\nParkering forbudt 22-06";
  expect(unreadOn("private", { words })).toEqual(["22-06"]);
  expect(unreadOn("parking", { words })).toEqual([]);
  const hours = { black: "8-18", bracketed: "", red: "" };
  expect(unreadOn("private", { limit: "2 timer", hours })).toEqual([]);
});

test.each([
  ["Parkering forbudt for lastbiler", ""],
  ["Henstilling af cykler forbudt", "ban", "Henstilling af cykler forbudt"],
  ["Ingen adgang for lastbiler", "ban", "Ingen adgang for lastbiler"],
])("a sign's ban is narrowed only in its own words: %s", (text, ...expected) => {
  expect(reading(text, { noParking: true })).toEqual(expected);
});
