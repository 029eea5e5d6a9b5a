import { boundsOf, type StaffZone } from "@kvarter/core";
import { Link } from "@tanstack/react-router";
import { Banknote } from "lucide-react";
import type { ReactNode } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { Columns } from "@/components/form/columns";
import { OutlinePanel } from "@/components/outline/outline-panel";
import { ZonePreview } from "@/components/preview/zone-preview";
import { RecordPage } from "@/components/record/record-page";
import { SourcePanel } from "@/components/record/source-panel";
import { ZoneLocation } from "@/components/record/zone-location";
import { WithRecord } from "@/components/record/with-record";
import { RulesPanel } from "@/components/rules/rules-panel";
import { records } from "@/services/records";
import { CertaintyPanel } from "./certainty-panel";
import { PriceListOffer } from "./price-list-offer";
import { ZoneFacts } from "./zone-facts";
import { ZONE_EDITING, uncheckedZone, type ZoneValues } from "./zone-values";

function DraftPreview({ zoneId }: { zoneId?: string }) {
  const values = useWatch<ZoneValues>() as ZoneValues;
  // Watched alone, the outline stays the same object while other fields are typed in.
  const polygon = useWatch<ZoneValues, "polygon">({ name: "polygon" });
  return (
    <ZonePreview zone={{ ...uncheckedZone(values), polygon }} editedIds={zoneId ? [zoneId] : []} />
  );
}

function ZonePanels({ zoneId, children }: { zoneId?: string; children: ReactNode }) {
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
    <Columns beside={<DraftPreview zoneId={zoneId} />}>
      {children}
      <ZoneFacts kind={kind} />
      <PriceListOffer />
      <OutlinePanel zoneId={zoneId} kind={kind} />
      <RulesPanel kind={kind} about={t("about")} onUnread={noteUnread} />
      <CertaintyPanel />
      <SourcePanel />
    </Columns>
  );
}

interface Props {
  record?: StaffZone;
  editing?: typeof ZONE_EDITING;
  /** Stands above the form's panels. */
  children?: ReactNode;
}

export function ZoneForm({ record, editing = ZONE_EDITING, children }: Props) {
  const { t } = useTranslation("zones");
  const sharedRules = record && record.rules.length > 0 && (
    <Button asChild icon={Banknote}>
      <Link to="/prices/$id" params={{ id: record.id }}>
        {t("changeShared")}
      </Link>
    </Button>
  );
  return (
    <RecordPage
      editing={editing}
      record={record}
      about={record && <ZoneLocation {...record} bounds={boundsOf(record.polygon)} />}
      actions={sharedRules}
    >
      <ZonePanels zoneId={record?.id}>{children}</ZonePanels>
    </RecordPage>
  );
}

export function ZonePage() {
  return <WithRecord records={records.zone} show={ZoneForm} />;
}
