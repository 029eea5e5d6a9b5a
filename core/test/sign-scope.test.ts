import { expect, test } from "vitest";
import { reading, reads } from "./support/sign-readings.ts";

reads("a concession that is for some is given to nobody", [
  ["20 kr/time / 1 time gratis ved indkøb", "20kr", "1 time gratis ved indkøb"],
  ["20 kr/time\nMax 50 kr pr. dag for kunder", "20kr", "Max 50 kr pr. dag for kunder"],
  [
    "1 time gratis*\nDerefter 15 kr/time\n*Ved indkøb",
    "+customers",
    "1 time gratis",
    "Derefter 15 kr/time",
  ],
  ["2 timer for kunder, derefter betaling", "", "2 timer for kunder", "derefter betaling"],
  ["20 kr/time\n2 pladser 30 min gratis", "20kr", "2 pladser 30 min gratis"],
  ["20 kr/time\nNetto\n1 time gratis", "20kr", "1 time gratis"],
  ["20 kr/time\nPendlerparkering 30 kr pr. dag", "20kr", "Pendlerparkering 30 kr pr. dag"],
  [
    "20 kr/time\nAf- og pålæsning 7-11\n15 min gratis",
    "20kr; 12345 07-11 ban noted",
    "15 min gratis",
  ],
  ["20 kr/time 8-18\nFørste time gratis\nLørdag 8-14", "12345 08-18 20kr free60", "Lørdag 8-14"],
  ["Betaling hverdage, 1 time gratis\nLørdag 10 kr/t", "12345 ?kr; 6 10kr", "1 time gratis"],
  ["Weekend 10 kr/t\nMax 40 kr/dag\nHverdage 20 kr/t", "678 10kr cap40; 12345 20kr"],
  ["Kundeparkering\n2 timer gratis\nDerefter 15 kr/time", "15kr free120 +customers"],
]);

reads("to be left out of a concession is not to be let off", [
  [
    "20 kr/time\n1 time gratis\nGælder ikke varebiler",
    "20kr",
    "1 time gratis",
    "Gælder ikke varebiler",
  ],
  ["2 timer gratis undtagen lørdag", "", "2 timer gratis undtagen lørdag"],
  ["Parkering tilladt i 2 timer, dog ikke søndag", "", "dog ikke søndag"],
  [
    "Forbeholdt elbiler\nGælder ikke plug-in hybrid",
    "electric -electric",
    "Gælder ikke plug-in hybrid",
  ],
  ["Første time gratis lørdag", "6 ?kr free60", "lørdag"],
  ["15 kr/t\n2 timer gratis\nFredag", "", "2 timer gratis", "Fredag"],
  ["15 kr/t\n1 time gratis\nDecember", "", "1 time gratis", "December"],
  ["0 kr/t lørdag", "6 0kr", "lørdag"],
  ["Gratis parkering\nMax 2 timer\nSøndag", "78 120m", "Søndag"],
  ["20 kr/time\nWeekend\nMax 50 kr pr dag", "678 20kr", "Weekend", "Max 50 kr pr dag"],
]);

reads("times and exceptions do not reach past words that may own them", [
  ["P-forbud\nVideoovervågning\n22-06", "ban", "22-06"],
  ["P-forbud 8-16\nFejning torsdag", "12345 08-16 ban", "torsdag"],
  ["P-forbud\nFejning torsdag 8-10", "4 08-10 ban"],
  ["Max 2 timer\nTakst 8-18\n20 kr/time", "", "Takst 8-18"],
  ["Netto\n7-22\nMax 1 time", "", "Netto", "7-22"],
  ["2 timer\nP-skive påkrævet\nMotorcykler undtaget", "120m", "Motorcykler undtaget"],
  ["2 timer\nKun for kunder\nundtagen søndag", "+customers", "undtagen søndag"],
]);

reads("an exception lets off no more than it plainly says", [
  ["Max 2 timer\nBetaling\nElbiler undtaget", "120m ?kr", "Elbiler undtaget"],
  ["Max 3 timer\nBetaling\nundtagen søndag", "123456 180m ?kr", "undtagen søndag"],
  ["Betaling\nElbiler gratis\n2 pladser", "?kr", "Elbiler gratis"],
  ["Betaling\nSøndag: elbiler gratis", "", "Søndag: elbiler gratis"],
  ["P-forbud\n7-11 varelevering undtaget", "ban", "7-11 varelevering undtaget"],
  ["3 timer\n8-19 undtaget med licens", "12345 08-19 180m noted"],
  ["P-forbud\nElbiler undtaget, 8-18", "ban", "Elbiler undtaget", "8-18"],
  ["P-forbud\nGælder varebiler\nGælder lastbiler", "ban [van]", "Gælder lastbiler"],
  ["Kun taxa, biler fjernes for ejers regning", "taxi"],
  ["Hybridbiler forbudt", "ban -petrol -diesel -electric -gas"],
]);

reads("times between two duties", [
  ["P-forbud / 8-18 2 timer", "ban; 12345 08-18 120m", "8-18 2 timer"],
  ["P-forbud - 8-18 2 timer", "ban; 12345 08-18 120m", "8-18 2 timer"],
  ["P-forbud 8-18: 2 timer", "ban; 120m", "8-18"],
  ["P-forbud\n8-18 | 2 timer", "ban; 120m", "8-18"],
  ["Max 3 timer - 20 kr/time 8-18", "180m; 12345 08-18 20kr", "8-18"],
  ["2 timer\n7-9, 15-18 P-forbud", "12345 15-18 ban", "7-9"],
  ["20 kr/time\nWeekend\n10 kr/time", "10kr", "Weekend"],
  ["Forbeholdt personale\nWeekend\nFri parkering", "permit", "Weekend"],
  ["P-forbud\n18-08\nFri parkering", "ban", "18-08"],
  ["Max 24 timer\n20 kr/time\n8-18", "12345 08-18 1440m 20kr", "8-18"],
  ["P-forbud på vendepladsen\nP-forbud 7-9", "ban; 12345 07-09 ban", "P-forbud 7-9"],
  ["Parkering forbudt\nNo parking\n7-9", "12345 07-09 ban"],
  [
    "Betaling alle dage 8-20\n1 time alle dage 8-12, øvrig tid 4 timer",
    "08-20 ?kr; 08-12 60m; 00-08 240m; 20-24 240m",
    "øvrig tid",
  ],
]);

reads("times that may be for only some of the others", [
  ["P-forbud hverdage\nLørdag 8-14", "ban", "hverdage", "Lørdag 8-14"],
  ["P-forbud 15-18 14-18 fredag", "ban", "15-18 14-18 fredag"],
  [
    "P-forbud 7-9\n15-18 undtagen fredag",
    "1234 07-09 ban; 1234 15-18 ban",
    "7-9",
    "15-18 undtagen fredag",
  ],
  ["P-forbud søndage, 5. juni", "ban", "søndage", "5. juni"],
  ["P-forbud lørdag 5. juni 8-16", "08-16 ban 06-05..06-05"],
  ["2 timer 8-18, i juli alle dage", "08-18 120m 07-01..07-31", "8-18", "i juli alle dage"],
  [
    "2 timer 8-18 (8-14 i juli)",
    "12345 08-18 120m; 12345 08-14 120m 07-01..07-31",
    "(8-14 i juli)",
  ],
  ["Betaling hele året\n1/6-31/8 20 kr/time", "20kr 06-01..08-31", "hele året"],
]);

reads("parking that is banned along with something else", [
  ["Parkering og camping forbudt", "ban"],
  ["Parkering, camping og overnatning forbudt", "", "Parkering"],
  ["Parkering og lastbiler forbudt", "", "Parkering"],
  ["Parkering samt\nlastbiler forbudt", "", "Parkering"],
  ["Ingen camping/parkering", "", "parkering"],
  ["P\nCamping forbudt\n2 timer", "120m"],
]);

reads("hours that the sign hints at are not free", [
  ["Betalingsparkering\n18-08: 5 kr/time", "12345 18-08 5kr", "18-08"],
  ["20 kr/t 8-18\n10 kr/t 18-08", "12345 08-18 20kr; 12345 18-08 10kr", "8-18", "18-08"],
  ["Betaling 0-24", "12345 ?kr", "0-24"],
  ["Max 3 timer alle dage\nP-forbud 23-06", "180m; 12345 23-06 ban", "23-06"],
  [
    "P-forbud 7-9\nAf- og pålæsning tilladt 9-11",
    "12345 07-09 ban",
    "Af- og pålæsning tilladt 9-11",
  ],
  ["P-forbud 8-18\nBrandvej", "12345 08-18 ban", "Brandvej"],
  ["Kun afsætning\n2 timer 16-20", "12345 16-20 120m", "Kun afsætning"],
]);

reads("spans, sums and years that may mean something else", [
  ["P-forbud man tors 8-18", "ban", "man tors 8-18"],
  ["P-forbud man/fre 8-18", "ban", "man/fre 8-18"],
  ["P-forbud 1. juni -", "ban", "1. juni -"],
  ["2 timer 9-5", "", "2 timer 9-5"],
  ["P-hus 1-2\n20 kr/time", "20kr", "P-hus 1-2"],
  ["20 kr/time\nJanuar 2026", "20kr 2026-01-01..2026-01-31", "Januar 2026"],
  ["20 kr/time + 50 kr pr. dag", "", "20 kr/time + 50 kr pr. dag"],
  ["Max 2 timer, derefter P-afgift", "120m", "derefter P-afgift"],
  ["Max 2 timer, herefter 750 kr pr. påbegyndt døgn", "120m", "herefter 750 kr pr. påbegyndt døgn"],
  ["Parkering uden betaling: kontrolafgift 750 kr", "?kr"],
  ["Fri parkering\nKontrolafgift 750 kr", "0kr", "Kontrolafgift 750 kr"],
  ["Gratis parkering →", "0kr", "→"],
  ["Gratis\nOmrådekode 1234", "0kr", "Områdekode 1234"],
]);

reads("everyday words around the terms", [
  ["P\nPersonbiler\n2 timer", "120m", "Personbiler"],
  ["Person- og varebiler\n3 timer", "180m", "Person- og varebiler"],
  ["Elbiler under opladning\nMax 3 timer", "electric -electric; 180m +charging"],
  ["2 timer\nGælder ikke el- og hybridbiler", "120m -electric -hybrid"],
  ["2 timer\nGælder i begge sider af vejen", "120m"],
  ["Parkering forbudt\nUndtagen i afmærkede båse", "+marked_bays"],
  ["2 timer\nHerefter kun med gyldig P-tilladelse", "120m noted"],
  ["2 timer 8-18\nHerefter kun med P-tilladelse", "12345 08-18 120m; permit", "Herefter"],
  ["Q-Park\n2 timer\nHerefter kontrolafgift 795 kr.", "120m"],
  ["2 timer\nOverskridelse medfører kontrolafgift", "120m"],
  ["Rød zone\n15 kr. pr. time\nMånedskort 600 kr.", "15kr"],
  ["Max 3 timer\nMistet billet 200 kr", "180m", "Mistet billet 200 kr"],
  ["Gebyr 8-18, ellers gratis", "12345 08-18 ?kr"],
]);

test("under a ban, a kind of vehicle alone admits nobody", () => {
  expect(reading("Personbiler", { noParking: true })).toEqual(["ban", "Personbiler"]);
  expect(reading("Kun personbiler", { noParking: true })).toEqual([
    "ban; ban [motorcycle] noted",
    "Kun personbiler",
  ]);
});

reads("times that two words could have are read for neither", [
  ["P-forbud 7-11 varelevering tilladt", "ban", "7-11 varelevering tilladt"],
  ["P-forbud, 7-11, varelevering tilladt", "ban", "7-11", "varelevering tilladt"],
  ["P-forbud 7-11 undtagen varelevering", "12345 07-11 ban noted"],
  ["P-hus 7-22 / 20 kr/time", "", "P-hus 7-22"],
  ["P-hus\nHverdage\n7-22\n20 kr/time", "", "P-hus", "Hverdage", "7-22"],
  ["120 pladser\n6-24\n20 kr/time", "", "120 pladser", "6-24"],
  ["P-forbud på vendepladsen\nPå vejen\n8-16", "ban", "8-16"],
  ["Parkering 6-22\nMax 2 timer", "", "Parkering 6-22"],
  ["Strandparken\n1/5-30/9\nMax 3 timer", "180m 05-01..09-30"],
  ["20 kr/time\nBetal på havnekontoret\n8-16", "", "Betal på havnekontoret", "8-16"],
  ["20 kr/time\nBetal med mønter 8-16", "20kr; 12345 08-16 ?kr", "Betal med mønter 8-16"],
  ["20 kr/time\nBetaling hverdage 8-16", "12345 08-16 20kr"],
  ["2 timer\nHusk P-skive søndag", "", "Husk P-skive søndag"],
  ["30 min\nGratis\n1/6-31/8", "30m", "Gratis", "1/6-31/8"],
  ["P-forbud 7-9 og på vendepladsen", "12345 07-09 ban", "og"],
  ["P-forbud weekend og hverdage 18-06", "ban", "weekend og hverdage 18-06"],
  ["2 timer 8-18\nCamping forbudt\nAlle dage", "12345 08-18 120m", "Alle dage"],
  ["Weekend\n20 kr/t\n30 min\n18-22", "678 20kr; 12345 18-22 30m", "18-22"],
]);

reads("a relief is for everyone, or it is unread", [
  [
    "Hverdage 20 kr/t\nWeekend 10 kr/t\nMax 50 kr pr. dag",
    "12345 20kr; 678 10kr",
    "Max 50 kr pr. dag",
  ],
  ["20 kr/time\n2 timer gratis\nKun med app", "20kr", "2 timer gratis"],
  ["20 kr/time\n2 timer gratis (Netto)", "20kr", "2 timer gratis"],
  ["20 kr/time\nBetal med app: max 60 kr pr. dag", "20kr", "max 60 kr pr. dag"],
  ["Biografen: 3 timer gratis\n20 kr/time", "20kr", "Biografen: 3 timer gratis"],
  ["P\nUndtagen onsdag\n2 timer", "", "Undtagen onsdag"],
  ["Parkering undtagen varebiler\n2 timer", "120m", "undtagen varebiler"],
  ["Parkering i 2 timer, men ikke om søndagen", "", "ikke om søndagen"],
  ["1 time\n3 timer søndag", "123456 60m; 78 180m"],
  ["1 time\nKunder max 3 timer lørdag", "60m; 6 180m", "Kunder max 3 timer lørdag"],
  ["Max 3 timer\n1 time gratis 8-18", "", "1 time gratis 8-18"],
  ["Betaling\nElbiler gratis\nRegistrering påkrævet", "?kr +registration -electric; +registration"],
]);
