// No publisher's file holds a price, so importers join outlines to these terms by zone code.
import { MONDAY_TO_FRIDAY, ruleContent } from "@kvarter/core";
import type { Operator, RuleContent, RuleDay } from "@kvarter/core";
import { OPERATORS } from "./operators.ts";

export const PRICE_YEAR = 2026;

export interface Town {
  municipality: string;
  operator: Operator;
  /** The rules of each zone code. */
  tariffs: Record<string, RuleContent[]>;
}

function rule(days: RuleDay[], start: string, end: string, terms: Partial<RuleContent>) {
  return ruleContent({ days, start, end, ...terms });
}

/** Split at midnight, so that a holiday's free first hour begins and ends with the holiday. */
function copenhagenPaid(dayPrice: number): RuleContent[] {
  const day = { pricePerHourDkk: dayPrice };
  const evening = { pricePerHourDkk: 18 };
  const night = { pricePerHourDkk: 6 };
  const freeHour = { freeMinutes: 60 };
  return [
    rule(MONDAY_TO_FRIDAY, "08:00", "18:00", day),
    rule(MONDAY_TO_FRIDAY, "18:00", "23:00", evening),
    rule(MONDAY_TO_FRIDAY, "23:00", "24:00", night),
    rule([2, 3, 4, 5, 6], "00:00", "08:00", night),
    rule([6], "08:00", "17:00", day),
    rule([6], "17:00", "18:00", { ...day, ...freeHour }),
    rule([7, 8], "08:00", "18:00", { ...day, ...freeHour }),
    rule([6, 7, 8], "18:00", "23:00", { ...evening, ...freeHour }),
    rule([6, 7, 8], "23:00", "24:00", { ...night, ...freeHour }),
    rule([1, 7, 8], "00:00", "08:00", { ...night, ...freeHour }),
  ];
}

function threeHoursUntil(end: string, codes: string[]) {
  const rules = [rule(MONDAY_TO_FRIDAY, "08:00", end, { maxMinutes: 180, discRequired: true })];
  return Object.fromEntries(codes.map((code) => [code, rules]));
}

const FREDERIKSBERG_PRICE = {
  pricePerHourDkk: 10,
  priceSteps: [
    { afterMinutes: 60, pricePerHourDkk: 15 },
    { afterMinutes: 120, pricePerHourDkk: 21 },
    { afterMinutes: 180, pricePerHourDkk: 26 },
    { afterMinutes: 240, pricePerHourDkk: 27 },
  ],
  dailyMaxDkk: 130,
};

const AARHUS_SUNDAY = rule([7, 8], "08:00", "23:00", {
  priceUnknown: true,
  note: "Kilderne er uenige om betaling. / Sources disagree on whether payment is due.",
});

const aarhusDay = (terms: Partial<RuleContent>) => [
  rule(MONDAY_TO_FRIDAY, "08:00", "19:00", terms),
  rule([6], "08:00", "16:00", terms),
];

const aarhusCentre = (terms: Partial<RuleContent> = {}) => [
  ...aarhusDay({ pricePerHourDkk: 25, ...terms }),
  rule(MONDAY_TO_FRIDAY, "19:00", "23:00", { pricePerHourDkk: 11, ...terms }),
  rule([6], "16:00", "23:00", { pricePerHourDkk: 11, ...terms }),
  AARHUS_SUNDAY,
];

export const TOWNS: Record<"copenhagen" | "frederiksberg" | "aarhus" | "vejle", Town> = {
  copenhagen: {
    municipality: "København",
    operator: OPERATORS.copenhagen,
    tariffs: {
      Rød: copenhagenPaid(45),
      Grøn: copenhagenPaid(45),
      Blå: copenhagenPaid(26),
      Gul: copenhagenPaid(17),
      ...threeHoursUntil("19:00", ["GJ", "HS", "NV", "VS", "HA"]),
      ...threeHoursUntil("22:00", "VL LP AS SV SØ GD ÅH BB KE VI RP SJ".split(" ")),
      HK: [
        rule([...MONDAY_TO_FRIDAY, 6], "08:00", "17:00", { maxMinutes: 60, discRequired: true }),
      ],
    },
  },
  frederiksberg: {
    municipality: "Frederiksberg",
    operator: OPERATORS.frederiksberg,
    tariffs: {
      2000: [
        rule(MONDAY_TO_FRIDAY, "07:00", "24:00", FREDERIKSBERG_PRICE),
        rule([6], "07:00", "17:00", FREDERIKSBERG_PRICE),
      ],
    },
  },
  aarhus: {
    municipality: "Aarhus",
    operator: OPERATORS.aarhus,
    tariffs: {
      Rød: aarhusCentre(),
      Gul: aarhusCentre({ freeMinutes: 120 }),
      Grøn: [...aarhusDay({ pricePerHourDkk: 16 }), AARHUS_SUNDAY],
    },
  },
  vejle: { municipality: "Vejle", operator: OPERATORS.vejle, tariffs: {} },
};
