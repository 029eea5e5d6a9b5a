import type { Condition } from "../../../model/catalogue.ts";
import { UNKNOWN, type WordMeaning } from "../token.ts";
import { FORBIDDEN, FREE, NO_PARKING } from "./duties.ts";
import { naming, type Group } from "./groups.ts";
import { NAME_WORD } from "./names.ts";
import { AT_MOST, MONEY } from "./quantities.ts";
import { AT_PHRASE_END, EXCEPT, ONLY, demanded, lacking, wording } from "./wording.ts";

const condition = (source: string, name: Condition) =>
  wording(source, { kind: "condition", condition: name });

export const CHARGING =
  "(?:(?:(?:under|ved|til|i forbindelse med) )?(?:aktiv |igangværende )?(?:el-?)?(?:op)?ladning(?: af el-?(?:bil(?:er)?|køretøjer))?|" +
  "(?:der|som|mens|når|så længe)(?: de[rn]?| du| bilen| køretøjet)?(?: aktivt| er tilsluttet og)? (?:op)?lade[rs]|" +
  "(?:bilen skal være |(?:der|som) er )?tilsluttet (?:en )?lade(?:stander|station|r)(?:en)?|(?:while |when |whilst |during )?(?:actively )?charging(?: (?:of )?(?:electric (?:vehicles|cars)|evs))?)";

const readCustomers = (groups: Group[]): WordMeaning | null =>
  groups.every(({ customers }) => customers) ? { kind: "condition", condition: "customers" } : null;

const POWER = "(?:(?:op)?ladning|lade(?:stander|station)|charging)";

const BAYS =
  "(?:(?:de |the )?(?:(?:af|op)mærke(?:de|t)|markere(?:de|t)|(?:op|ind)tegnede|(?:af|op)stribede|opstregede|anviste|dertil indrettede|marked|designated) " +
  "(?:p-|parkerings)?(?:båse?|pladser|felter|områder|bays?|spaces)|båse(?:ne|n)?|stregerne|(?:af|op)mærkning(?:en)?)";
const PLATE =
  "(?:(?:af |din |dit |your )?(?:nummerpladen?|bil(?:en)?|køretøj(?:et)?|(?:(?:number|licen[cs]e) )?plate|car))";
const REGISTRATION = `(?:(?:nummerplade|digital )?registrering(?: ${PLATE})?|registration)`;
const WHERE =
  " (?:i|på|ved|via|at) (?:the )?(?:butikken|reception(?:en)?|app(?:en)?|skærmen|standeren|automaten|ankomst)";

export const CONDITION_WORDS = [
  condition(
    `${NO_PARKING} (?:uden for|outside(?: of)?) ${BAYS}|uden for ${BAYS} er parkering ${FORBIDDEN}|` +
      `${NO_PARKING},? ${EXCEPT} (?:i|på) ${BAYS}${AT_PHRASE_END}|` +
      `(?:parkering|p) uden for ${BAYS} (?:${FORBIDDEN}|(?:medfører|udløser)(?: en)?(?= kontrol))`,
    "marked_bays",
  ),
  condition(
    `(?:park[eé]r |park )?(?:${ONLY} |skal (?:ske|foregå|parkeres) |only )?(?:i|på|inden for|in|within) ${BAYS}(?: only)?|${BAYS} only`,
    "marked_bays",
  ),
  condition(
    `(?:${demanded(REGISTRATION)}|${lacking(REGISTRATION)}|(?:ved|mod|med|efter) ${REGISTRATION}|` +
      `(?:husk at |please )?(?:registr[eé]re?|register|indtast|enter) ${PLATE}|${PLATE} skal registreres)(?:${WHERE})?|` +
      `${REGISTRATION}(?: sker| skal ske)?${WHERE}`,
    "registration",
  ),
  naming(["(?:for|til) ", "(?: only)?"], readCustomers),
  naming(
    ["", `(?=:? ?${AT_MOST})|[ ](?:må|kan|may)(?: du)? (?:parkere|holde|park)(?: her)?(?: for)?`],
    readCustomers,
  ),
  condition(
    `(?:${ONLY} )?(?:(?:under|ved|i forbindelse med) (?:indkøb|handel|besøg|ærinde)|(?:mens|når) (?:du|man|der) handle[rs]|while shopping)(?: (?:i|hos|på) (?:os|${NAME_WORD}))?`,
    "customers",
  ),
  // What the power costs is not what parking costs.
  wording(
    `(?<=(?:gratis|free) ?)${POWER}|${POWER}(?=:? ?(?:koster )?(?:${MONEY}|${FREE}))`,
    UNKNOWN,
  ),
  condition(CHARGING, "charging"),
];
