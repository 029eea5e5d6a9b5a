import { useQuery } from "@tanstack/react-query";
import { Link, useParams } from "@tanstack/react-router";
import { SearchX } from "lucide-react";
import type { ComponentType } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { Page } from "@/components/page";
import { Surface } from "@/components/panel";
import { EmptyState, FailedLoad, Loading } from "@/components/states";
import { isRefused } from "@/services/http";
import type { Records, StoredRecord } from "@/services/records";

interface Props<Stored extends StoredRecord> {
  records: Records<Stored, never>;
  show: ComponentType<{ record: Stored }>;
}

/** Loads the record that the address names. A form stays open, with its edits, if the record goes. */
export function WithRecord<Stored extends StoredRecord>({ records, show: Show }: Props<Stored>) {
  const { t } = useTranslation("record");
  const id = useParams({ strict: false }).id!;
  const { data, error, refetch } = useQuery(records.one(id));
  const { type, path } = records;
  if (data) return <Show key={id} record={data} />;
  if (!error)
    return (
      <Surface>
        <Loading />
      </Surface>
    );
  return (
    <Page title={t(`${type}.one`)} parent={{ label: t(`${type}.all`), link: { to: path } }}>
      <Surface>
        {isRefused(error, 404) ? (
          <EmptyState icon={SearchX} title={t(`${type}.missing`)} hint={t("missingHint")}>
            <Button asChild>
              <Link to="/history" search={{ recordType: type, recordId: id }}>
                {t("seeHistory")}
              </Link>
            </Button>
          </EmptyState>
        ) : (
          <FailedLoad error={error} onRetry={() => void refetch()} />
        )}
      </Surface>
    </Page>
  );
}
