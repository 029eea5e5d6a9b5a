import type { Condition } from "../../../model/catalogue.ts";
import { UNKNOWN } from "../token.ts";
import { FORBIDDEN, FREE, NO_PARKING } from "./duties.ts";
import { CUSTOMERS } from "./groups.ts";
import { AT_MOST, MONEY } from "./quantities.ts";
import { AT_PHRASE_END, EXCEPT, ONLY, demanded, wording } from "./wording.ts";

const condition = (source: string, name: Condition) =>
  wording(source, { kind: "condition", condition: name });

export const CHARGING =
  "(?:(?:(?:under|ved|til) )?(?:aktiv )?(?:op)?ladning(?: af el-?biler)?|(?:der|som) (?:op)?lader|mens der (?:op)?lades|" +
  "(?:bilen skal være )?tilsluttet (?:en )?lade(?:stander|station)(?:en)?|(?:while |when )?charging)";

const POWER = "(?:(?:op)?ladning|charging)";

const BAYS =
  "(?:(?:de |the )?(?:(?:af|op)mærke(?:de|t)|markere(?:de|t)|anviste|marked|designated) " +
  "(?:p-|parkerings)?(?:båse?|pladser|felter|områder|bays?|spaces)|båsene|(?:af|op)mærkning(?:en)?)";
const PLATE =
  "(?:(?:af |din |dit |your )?(?:nummerpladen?|bil(?:en)?|køretøj(?:et)?|(?:(?:number|licen[cs]e) )?plate|car))";
const REGISTRATION = `(?:(?:nummerplade|digital )?registrering(?: ${PLATE})?|registration)`;
const WHERE =
  " (?:i|på|ved|via|at) (?:the )?(?:butikken|reception(?:en)?|app(?:en)?|skærmen|standeren|automaten|ankomst)";

export const CONDITION_WORDS = [
  condition(
    `${NO_PARKING} (?:uden for|outside) ${BAYS}|uden for ${BAYS} er parkering ${FORBIDDEN}|` +
      `${NO_PARKING},? ${EXCEPT} (?:i|på) ${BAYS}${AT_PHRASE_END}|` +
      `parkering uden for ${BAYS} (?:${FORBIDDEN}|(?:medfører|udløser)(?: en)?(?= kontrol))`,
    "marked_bays",
  ),
  condition(
    `(?:park[eé]r |park )?(?:${ONLY} |skal ske |only )?(?:i|på|inden for|in|within) ${BAYS}(?: only)?|${BAYS} only`,
    "marked_bays",
  ),
  condition(
    `(?:${demanded(REGISTRATION)}|(?:ved|mod|med|efter) ${REGISTRATION}|` +
      `(?:husk at |please )?(?:registr[eé]re?|register|indtast|enter) ${PLATE}|${PLATE} skal registreres)(?:${WHERE})?|` +
      `${REGISTRATION}(?: sker| skal ske)?${WHERE}`,
    "registration",
  ),
  condition(`for ${CUSTOMERS}(?: only)?|${CUSTOMERS}(?=:? ?${AT_MOST})`, "customers"),
  condition(
    `(?:${ONLY} )?(?:(?:under|ved|i forbindelse med) indkøb|mens (?:du|man) handler)`,
    "customers",
  ),
  // What the power costs is not what parking costs.
  wording(
    `(?<=(?:gratis|free) ?)${POWER}|${POWER}(?=:? ?(?:koster )?(?:${MONEY}|${FREE}))`,
    UNKNOWN,
  ),
  condition(CHARGING, "charging"),
];
