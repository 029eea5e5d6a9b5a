import type { StaffOperator } from "@kvarter/core";
import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { Columns } from "@/components/form/columns";
import { Panel } from "@/components/panel";
import { OperatorFacts } from "@/components/record/operator-facts";
import { OperatorUses } from "@/components/record/operator-uses";
import { OPERATOR_EDITING } from "@/components/record/operator-values";
import { RecordPage } from "@/components/record/record-page";
import { WithRecord } from "@/components/record/with-record";
import { lists } from "@/services/lists";
import { records } from "@/services/records";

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
    <RecordPage editing={OPERATOR_EDITING} record={record}>
      <Columns beside={uses}>
        <Panel title={t("details")}>
          <OperatorFacts />
        </Panel>
      </Columns>
    </RecordPage>
  );
}

export function OperatorPage() {
  return <WithRecord records={records.operator} show={OperatorForm} />;
}
