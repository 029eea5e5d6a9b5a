import { checkOperator, type StaffOperator } from "@kvarter/core";
import { currentPhrases } from "@/i18n/language";
import { records } from "@/services/records";

const valuesOf = (operator?: StaffOperator) => ({
  name: operator?.name ?? "",
  kind: operator?.kind ?? "private",
  paymentMethods: operator?.paymentMethods.map(currentPhrases().wayToPay).join(", ") ?? "",
});

/** Phones translate this one way to pay, so it is stored in English however it was typed. */
const storedWayToPay = (typed: string) =>
  typed.trim().replace(/^(p-?automat|pay machine)$/i, "Pay machine");

const check = (values: ReturnType<typeof valuesOf>) =>
  checkOperator({
    ...values,
    paymentMethods: values.paymentMethods.split(/[,;]/).map(storedWayToPay).filter(Boolean),
  });

export const OPERATOR_EDITING = { records: records.operator, valuesOf, check };
