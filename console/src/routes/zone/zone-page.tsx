import { Timeline, type SourcedRuleSet, type StaffZone } from "@kvarter/core";
import { Link } from "@tanstack/react-router";
import { Banknote } from "lucide-react";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { Columns } from "@/components/form/columns";
import { OutlinePanel } from "@/components/outline/outline-panel";
import { PreviewPanel } from "@/components/preview/preview-panel";
import { RecordPage } from "@/components/record/record-page";
import { SourcePanel } from "@/components/record/source-panel";
import { WithRecord } from "@/components/record/with-record";
import { RulesPanel } from "@/components/rules/rules-panel";
import { useCheckedRules } from "@/components/rules/use-checked-rules";
import { uncheckedSource } from "@/forms/source-values";
import { readNumber } from "@/forms/typed-text";
import { records } from "@/services/records";
import { CertaintyPanel } from "./certainty-panel";
import { ZoneFacts } from "./zone-facts";
import { ZONE_EDITING, type ZoneValues } from "./zone-values";

function ZonePreview() {
  const { control } = useFormContext<ZoneValues>();
  const [name, operatorId, kind, incomplete, gaps, source, accuracy] = useWatch({
    control,
    name: ["name", "operatorId", "kind", "incomplete", "gaps", "source", "accuracyMeters"],
  });
  const { rules, outdated } = useCheckedRules();
  const zone: SourcedRuleSet = {
    kind,
    rules,
    incomplete,
    gaps,
    source: uncheckedSource(source),
    accuracyMeters: readNumber(accuracy),
  };
  return (
    <PreviewPanel
      {...{ name, operatorId, outdated }}
      timelineFor={(vehicle) => new Timeline([zone], vehicle)}
    />
  );
}

function ZonePanels({ zoneId }: { zoneId?: string }) {
  const { t } = useTranslation("rules");
  const { control, getValues, setValue } = useFormContext<ZoneValues>();
  const kind = useWatch({ control, name: "kind" });

  function noteUnread(text: string) {
    setValue("incomplete", true, { shouldDirty: true });
    setValue("gaps", [...getValues("gaps"), { reason: "unread_text", text }], {
      shouldDirty: true,
    });
  }

  return (
    <Columns beside={<ZonePreview />}>
      <ZoneFacts kind={kind} />
      <OutlinePanel zoneId={zoneId} kind={kind} />
      <RulesPanel kind={kind} about={t("about")} onUnread={noteUnread} />
      <CertaintyPanel />
      <SourcePanel />
    </Columns>
  );
}

export function ZoneForm({ record }: { record?: StaffZone }) {
  const { t } = useTranslation("zones");
  const sharedRules = record && record.rules.length > 0 && (
    <Button asChild icon={Banknote}>
      <Link to="/prices/$id" params={{ id: record.id }}>
        {t("changeShared")}
      </Link>
    </Button>
  );
  return (
    <RecordPage editing={ZONE_EDITING} record={record} actions={sharedRules}>
      <ZonePanels zoneId={record?.id} />
    </RecordPage>
  );
}

export function ZonePage() {
  return <WithRecord records={records.zone} show={ZoneForm} />;
}
