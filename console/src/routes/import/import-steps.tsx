import { IMPORT_SOURCES, type ImportSource, type ZoneMapping } from "@kvarter/core";
import { useMutation } from "@tanstack/react-query";
import { CloudDownload } from "lucide-react";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { Panel, Surface } from "@/components/panel";
import { Loading } from "@/components/states";
import { announceChange } from "@/services/changes";
import { runImport, summariseFile, type ImportOrder } from "@/services/imports";
import { DownloadButton } from "./download-button";
import { FileDrop } from "./file-drop";
import { ImportFailure } from "./import-failure";
import { MappingForm } from "./mapping-form";
import { Review } from "./review";

const bringIntoView = (element: HTMLElement | null) =>
  void element?.scrollIntoView({ block: "nearest" });

export function ImportSteps({ source }: { source: ImportSource }) {
  const { t } = useTranslation("imports");
  const { format, downloadable } = IMPORT_SOURCES[source];
  const [file, setFile] = useState<File>();
  const summary = useMutation({ mutationFn: summariseFile });
  const review = useMutation({ mutationFn: (order: ImportOrder) => runImport(order) });
  const applying = useMutation({
    mutationFn: () => runImport(review.variables!, review.data!.fingerprint),
    onSuccess: (report) => report.changeId !== null && announceChange(t("applied"), report),
  });
  const report = applying.data ?? review.data;
  const error = summary.error ?? review.error;

  function dropReview() {
    review.reset();
    applying.reset();
  }

  function takeFile(chosen?: File) {
    dropReview();
    summary.reset();
    setFile(chosen);
    if (chosen && source === "geojson") summary.mutate(chosen);
    else if (chosen) review.mutate({ source, file: chosen });
  }

  function takeMapping(mapping: ZoneMapping) {
    dropReview();
    review.mutate({ source, file, mapping });
  }

  function askPublisher() {
    takeFile();
    review.mutate({ source });
  }

  return (
    <div className="flex flex-col gap-5">
      <Panel
        title={t(`sources.${source}.name`)}
        about={t(`sources.${source}.about`)}
        actions={
          downloadable ? (
            <Button
              kind={report ? "plain" : "main"}
              icon={CloudDownload}
              busy={review.isPending && !file}
              onClick={askPublisher}
            >
              {t("fromPublisher")}
            </Button>
          ) : (
            format === "csv" && (
              <DownloadButton name="car-parks-template.csv">{t("template")}</DownloadButton>
            )
          )
        }
      >
        <FileDrop format={format} file={file} onFile={takeFile} />
      </Panel>
      {source === "geojson" && (
        <MappingForm
          summary={summary.data}
          applied={applying.isSuccess}
          onEdit={dropReview}
          onReady={takeMapping}
        />
      )}
      {(summary.isPending || review.isPending) && (
        <Surface ref={bringIntoView}>
          <Loading label={t(file ? "reading" : "downloading")} />
        </Surface>
      )}
      {error && (
        <div ref={bringIntoView}>
          <ImportFailure source={source} error={error} />
        </div>
      )}
      {report && (
        <div ref={bringIntoView}>
          <Review
            report={report}
            busy={applying.isPending}
            error={applying.error}
            onApply={() => applying.mutate()}
          />
        </div>
      )}
    </div>
  );
}
