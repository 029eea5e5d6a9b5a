import { reads } from "./support/sign-readings.ts";

reads("no figure from a phrase that is partly understood", [
  ["Mindst 2 timer", "", "Mindst 2 timer"],
  ["2 timer 20 kr", "", "2 timer 20 kr"],
  ["1,355.90 kr/time", "", "1,355.90 kr/time"],
  ["2 timer 8-16,30", "", "2 timer 8-16,30"],
  ["Gratis i 2 timer, derefter dyrt", "", "Gratis i 2 timer", "derefter dyrt"],
  ["Max 2 hours\nNo return within 1 hour", "120m", "No return within 1 hour"],
  ["P-forbud 7-9 i ulige uger", "ban", "7-9 i ulige uger"],
  ["P-forbud\nSøndag parkering tilladt", "ban", "Søndag parkering tilladt"],
  ["P-forbud, taxa undtaget 7-11", "ban", "taxa undtaget 7-11"],
]);

reads("price boards", [
  ["1.355,90 kr/time", "1355.9kr"],
  ["2 timer med p-skive, derefter betaling", "?kr free120"],
  ["0-2 timer gratis\n2-4 timer 10 kr/time\nDerefter 20 kr/time", "10kr free120 240>20"],
  ["Første time gratis", "?kr free60"],
  ["Hverdage\n20 kr/t\nWeekend\n10 kr/t", "12345 20kr; 678 10kr"],
  ["Betaling 8-18\n18-22: 5 kr/time", "12345 08-18 ?kr; 12345 18-22 5kr"],
  ["Lørdag 8-14: 10 kr/time\nMax 3 timer", "6 08-14 10kr; 180m"],
  ["Betalingsparkering\nMan-lør 8-18: 10 kr/t\nBetal med app", "123456 08-18 10kr"],
  ["Betalingsparkering\nLørdag 8-14: 10 kr/t\nBetal med app", "6 08-14 10kr", "Lørdag 8-14"],
  ["20 kr/t 8-18\n5 kr/t 18-22\nMax 90 kr pr dag", "12345 08-18 20kr cap90; 12345 18-22 5kr cap90"],
  ["100 kr pr. døgn", "", "100 kr pr. døgn"],
  ["1. time 10 kr, 3. time 15 kr", "", "1. time 10 kr, 3. time 15 kr"],
  ["10 kr/t i 2 timer, derefter 20 kr/t", "", "10 kr/t i 2 timer, derefter 20 kr/t"],
]);

reads("dates and days off", [
  ["1/5-30/9\n2 timer 8-18", "12345 08-18 120m 05-01..09-30"],
  ["2 timer 8-18, 1/6-31/8 8-22", "12345 08-18 120m; 12345 08-22 120m 06-01..08-31"],
  ["P-forbud december-februar", "ban 12-01..02-29"],
  ["P-forbud 1.-15. juli 2027", "ban 2027-07-01..2027-07-15"],
  ["2 timer 8-18 søndag undtaget", "123456 08-18 120m"],
  ["2 timer 31/4-30/9", "", "2 timer 31/4-30/9"],
  ["Torsdag\nP-forbud 8-10\n2 timer 8-18", "4 08-10 ban; 12345 08-18 120m", "8-18"],
  ["P-forbud 7-9\n2 timer 9-18\nAlle dage", "12345 07-09 ban; 09-18 120m", "Alle dage"],
]);

reads("words that set no terms", [
  ["Gratis parkering for kunder", "0kr +customers"],
  ["Max 2 timer\nKun for kunder hverdage 8-18", "120m; 12345 08-18 +customers"],
  ["2 timer 8-18\nLastbiler over 3500 kg forbudt 18-7", "12345 08-18 120m"],
  ["P-forbud, gælder lastbiler", ""],
  ["2 timer, gælder lastbiler", "120m", "gælder lastbiler"],
  ["Af- og pålæsning 7-11", "12345 07-11 ban noted"],
  ["Af- og pålæsning tilladt", "", "Af- og pålæsning tilladt"],
  ["Kontrolafgift 795 kr.", "", "Kontrolafgift 795 kr."],
  ["Max 2 timer\nParkering forbudt på græsset", "120m; ban", "Max 2 timer", "på græsset"],
  ["P-forbud ← 2 timer →", "ban; 120m", "← 2 timer →"],
]);

reads("text from a photograph", [
  ["Parkeringforbudt7-9", "12345 07-09 ban"],
  ["MAX2TIMER\nLordag9-14", "6 09-14 120m"],
  ["Kunmedgyldig\nP-tilladelse", "permit"],
  ["30kr.pr.pabegyndttime", "30kr per60"],
  ["1 time\nGaelder ikke\nmotorcykler", "60m [car,van]"],
]);

reads("figures that look like something else", [
  ["Parkering forbudt 1-15 juni", "ban", "1-15 juni"],
  ["Parkering forbudt 3-5 maj 2027", "ban", "3-5 maj 2027"],
  ["P-forbud 1-15 juli undtaget", "ban", "1-15 juli undtaget"],
  ["P-forbud fra 1 til 15. juni", "ban", "fra 1 til 15. juni"],
  ["No parking June 1-15", "ban", "June 1-15"],
  ["P-forbud d. 8.5.2027 kl. 7-16", "07-16 ban 2027-05-08..2027-05-08"],
  ["P-forbud 2.-6. juni kl. 10-22", "10-22 ban 06-02..06-06"],
  ["P-forbud 8-16 juni-august", "12345 08-16 ban 06-01..08-31"],
  ["Betaling 24 timer", "?kr"],
  ["1 time\n3 timer for kunder", "60m; 180m", "3 timer for kunder"],
]);

reads("a name in the small print hides no terms", [
  ["2 timer\nVelkommen til Lidl", "120m"],
  ["2 timer\nVelkommen til betalingszonen", "120m", "Velkommen til betalingszonen"],
  ["2 timer\nVelkommen til Lidl kun søndag", "", "Velkommen til Lidl kun søndag"],
]);

reads("times that are added narrow nothing", [
  ["P-forbud inkl. weekend", "ban"],
  ["P-forbud hele døgnet, inkl. helligdage", "ban"],
  ["P-forbud 8-18, inkl. helligdage", "12345 08-18 ban", "inkl. helligdage"],
  ["Betaling hverdage inkl. lørdag 8-18", "123456 08-18 ?kr"],
  ["P-forbud søndag og juli", "ban", "søndag og juli"],
  ["2 timer 8-18 samt december", "12345 08-18 120m", "samt december"],
]);

reads("times that may belong to an exception", [
  ["P-forbud\nundtagen søndag\n10-12", "ban", "undtagen søndag", "10-12"],
  ["P-forbud undtagen lørdag\nsøndag", "ban", "undtagen lørdag", "søndag"],
  ["P-forbud undtagen juli\n10-18", "ban", "undtagen juli", "10-18"],
  ["2 timer 8-18 undtagen onsdag\nLørdag 8-14", "1245 08-18 120m; 6 08-14 120m"],
]);

reads("figures that may be about something other than the duty", [
  ["Betaling zone 1-3", "?kr", "1-3"],
  ["Betalingszone 8-18", "12345 08-18 ?kr"],
  ["Kun beboere i 12-18", "permit", "12-18"],
  ["P-forbud\nTlf. 11 22 33 44\nHverdage 9-15", "ban", "Hverdage 9-15"],
  ["Kun elbiler\nOpladning 4 kr/time", "electric -electric", "Opladning 4 kr/time"],
  ["Ladestander 5 kr/t", "", "Ladestander 5 kr/t"],
  [
    "Kun elbiler\n20 kr/t\n1 time gratis ladning",
    "electric -electric; 20kr",
    "1 time gratis ladning",
  ],
  ["10 min\nAf- og påstigning\n7-16", "12345 07-16 10m"],
  ["P-forbud\nFor busser 2 timer", "ban", "For busser 2 timer"],
  ["P-forbud\nFor motorcykler gratis", "ban", "For motorcykler gratis"],
]);

reads("small print is known by its words, and hides no terms", [
  ["2 timer\nCentret er uden ansvar for skader på køretøjer", "120m"],
  ["2 timer\nHvis reglerne ikke overholdes, pålægges en afgift på 750 kr.", "120m"],
  ["2 timer\nTast din nummerplade ind på skærmen i butikken", "120m +registration"],
  ["2 timer\nTak fordi du ikke parkerer her", "120m", "fordi du ikke parkerer"],
  ["2 timer\nAndre regler gælder", "120m", "Andre regler"],
  ["2 timer\nParkering medfører kontrolafgift", "120m", "medfører kontrolafgift"],
  ["2 timer\nIngen biler ved snerydning", "120m; ban [car,van]", "ved snerydning"],
  ["2 timer\nTilladelse fås i receptionen", "120m", "Tilladelse fås i receptionen"],
  ["2 timer\nEasyPark", "120m", "EasyPark"],
  ["2 timer\nGælder også elbiler", "120m"],
  ["2 timer\nLastbiler forbudt\nGælder også varebiler", "120m", "også varebiler"],
  ["Restaurant reserveret\n2 timer", "ban noted; 120m", "Restaurant", "2 timer"],
  ["Handicapplads\nParkeringskort påkrævet", "disabled"],
  ["2 timer\nGælder ikke handicappede\nP-kort påkrævet", "120m noted; permit"],
  ["Politiet\n2 timer", "120m", "Politiet"],
  ["Porten holdes fri\nParkering forbudt", "ban"],
  ["Gratis parkering\n200 meter", "0kr", "200 meter"],
]);

reads("words that leave days, figures or prices untold", [
  ["P-forbud torvedage 6-15", "12345 06-15 ban", "torvedage"],
  ["P-forbud ved Storegade 2-8", "ban", "ved Storegade 2-8"],
  ["Reserverede pladser 10-20", "ban noted", "10-20"],
  ["P-forbud -> 1. maj 2027", "ban", "-> 1. maj 2027"],
  ["P-forbud juni, juli og september", "ban", "juni, juli og september"],
  ["P-forbud den 10-12", "ban", "10-12"],
  ["P-forbud 10-05 - 12-05", "ban", "10-05 - 12-05"],
  ["P-forbud i perioden 1-15", "ban", "1-15"],
  ["P-forbud nat 22-06", "ban", "nat 22-06"],
  ["Betaling hverdage 8-18\nGratis aften og søndag", "12345 08-18 ?kr", "hverdage 8-18"],
  ["Dagtakst 8-18 20 kr/t", "12345 08-18 20kr", "Dagtakst"],
  ["P-afgift efter 2 timer", "", "P-afgift efter 2 timer"],
  ["10 kr/t\n24 timer: 750 kr", "10kr", "24 timer: 750 kr"],
]);

reads("freer ways to say a price or a limit", [
  ["2 timer\nUd over 2 timer kræves P-tilladelse", "120m noted"],
  ["4 timer\nUd over 2 timer kræves P-tilladelse", "permit", "4 timer", "Ud over 2 timer"],
  ["2 gratis timer, derefter 12 kr./time", "12kr free120"],
  ["Max 4 timer 01.06-31.08", "240m 06-01..08-31"],
  ["Her må man holde i 2 timer", "120m"],
  ["Parkering ud over 2 timer er ikke tilladt", "120m"],
  ["Parkering mellem kl. 7 og 9 er forbudt", "12345 07-09 ban"],
  ["Første time gratis\nNæste 2 timer 10 kr/t\nDerefter 20 kr/t", "10kr free60 180>20"],
  ["20 kr. pr. time\nAfregnes pr. påbegyndt kvarter", "20kr per15"],
  ["Kun for kunder\nMax 1 time\nAl anden parkering forbudt", "60m +customers"],
]);
