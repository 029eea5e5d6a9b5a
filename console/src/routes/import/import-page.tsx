import { useQuery } from "@tanstack/react-query";
import { useSearch } from "@tanstack/react-router";
import { useTranslation } from "react-i18next";
import { Page } from "@/components/page";
import { lists } from "@/services/lists";
import { DownloadButton } from "./download-button";
import { ImportSteps } from "./import-steps";
import { SourceList } from "./source-list";

export function ImportPage() {
  const { t } = useTranslation("imports");
  const { source = "copenhagen-zones", saved: savedId } = useSearch({ from: "/staff/import" });
  const savedSources = useQuery(lists.savedSources()).data ?? [];
  const saved = savedSources.find(({ id }) => source === "geojson" && id === savedId);
  return (
    <Page
      title={t("title")}
      about={t("about")}
      actions={
        <>
          <DownloadButton name="car-parks.csv">{t("export.carParks")}</DownloadButton>
          <DownloadButton name="catalogue.json">{t("export.catalogue")}</DownloadButton>
        </>
      }
    >
      <div className="grid grid-cols-1 items-start gap-5 lg:grid-cols-[18rem_minmax(0,1fr)]">
        <SourceList chosen={{ source, saved: saved?.id }} savedSources={savedSources} />
        <ImportSteps key={saved?.id ?? source} source={source} saved={saved} />
      </div>
    </Page>
  );
}
