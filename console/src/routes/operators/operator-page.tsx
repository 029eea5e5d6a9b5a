import { OPERATOR_KINDS, checkOperator, type StaffOperator } from "@kvarter/core";
import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { SelectField, TextField } from "@/components/form/bound-fields";
import { Columns } from "@/components/form/columns";
import { choicesOf } from "@/components/inputs";
import { Panel } from "@/components/panel";
import { OperatorUses } from "@/components/record/operator-uses";
import { RecordPage } from "@/components/record/record-page";
import { WithRecord } from "@/components/record/with-record";
import { currentPhrases } from "@/i18n/language";
import { lists } from "@/services/lists";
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

export function OperatorForm({ record }: { record?: StaffOperator }) {
  const { t } = useTranslation(["record", "operators"]);
  const listed = useQuery(lists.operators()).data?.find(({ id }) => id === record?.id);
  const uses = (
    <Panel title={t("operators:runs")}>
      {listed && <OperatorUses operator={listed} />}
      <p className="text-muted-foreground">{record ? t("inUse.about") : t("operators:newHint")}</p>
    </Panel>
  );
  return (
    <RecordPage editing={{ records: records.operator, valuesOf, check }} record={record}>
      <Columns beside={uses}>
        <Panel title={t("details")}>
          <div className="grid grid-cols-1 gap-4 @sm:grid-cols-2">
            <TextField name="name" label={t("fields.name")} />
            <SelectField
              name="kind"
              label={t("fields.kind")}
              choices={choicesOf(OPERATOR_KINDS, (kind) => t(`operators:kinds.${kind}`))}
            />
          </div>
          <TextField
            name="paymentMethods"
            label={t("fields.paymentMethods")}
            hint={t("operators:paymentHint")}
          />
        </Panel>
      </Columns>
    </RecordPage>
  );
}

export function OperatorPage() {
  return <WithRecord records={records.operator} show={OperatorForm} />;
}
