import { UNKNOWN_OPERATOR_ID, type Operator } from "@kvarter/core";

const municipal = (id: string, name: string, paymentMethods: string[]): Operator => ({
  id,
  name,
  kind: "municipal",
  paymentMethods,
});

const company = (id: string, name: string): Operator => ({
  id,
  name,
  kind: "private",
  paymentMethods: [],
});

export const OPERATORS = {
  copenhagen: municipal("kk", "Københavns Kommune", ["EasyPark", "Pay machine"]),
  frederiksberg: municipal("frederiksberg", "Frederiksberg Kommune", [
    "EasyPark",
    "OK",
    "Oparko",
    "APCOA",
  ]),
  aarhus: municipal("aarhus", "Aarhus Kommune", ["EasyPark", "OK", "ParkMan", "ParkPark"]),
  vejle: municipal("vejle", "Vejle Kommune", ["EasyPark"]),
  qPark: company("q-park", "Q-Park"),
  jeudan: company("jeudan", "Jeudan"),
  apcoa: company("apcoa", "APCOA"),
  unknown: company(UNKNOWN_OPERATOR_ID, "Ukendt operatør"),
};
