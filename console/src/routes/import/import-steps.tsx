import { IMPORT_SOURCES } from "@kvarter/core";
import type { ImportSource, SavedSource, SheetMapping } from "@kvarter/core";
import { useMutation } from "@tanstack/react-query";
import { CloudDownload, SlidersHorizontal, X } from "lucide-react";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { Panel, Surface } from "@/components/panel";
import { Loading } from "@/components/states";
import { summariseFile } from "@/services/imports";
import { bringIntoView } from "./bring-into-view";
import { DownloadButton } from "./download-button";
import { FileDrop } from "./file-drop";
import { ImportFailure } from "./import-failure";
import { MappingForm } from "./mapping-form";
import { Review } from "./review";
import { SameCarParks } from "./same-car-parks";
import { ForgetSource, savedName } from "./saved-source";
import { SheetColumns } from "./sheet-columns";
import { useImport } from "./use-import";

export function ImportSteps({ source, saved }: { source: ImportSource; saved?: SavedSource }) {
  const { t } = useTranslation("imports");
  const { format, downloadable } = IMPORT_SOURCES[source];
  const [file, setFile] = useState<File>();
  const [sheet, setSheet] = useState<SheetMapping>();
  const [remapping, setRemapping] = useState(false);
  const summary = useMutation({ mutationFn: summariseFile });
  const { review, applying, questions, ask, drop, cancel } = useImport(source);
  const report = applying.data ?? review.data;
  const error = summary.error ?? review.error;
  const downloading = !file && (review.isPending || applying.isPending);
  const showsMapping = source === "geojson" && (!saved || remapping);
  // Someone who is working through a sheet's columns is left where they are.
  const arrival = sheet ? undefined : bringIntoView;

  function takeFile(chosen?: File) {
    drop();
    summary.reset();
    setSheet(undefined);
    setFile(chosen);
    if (!chosen) return;
    if (source === "geojson") summary.mutate(chosen);
    if (!showsMapping) ask(chosen, saved?.mapping);
  }

  function settleSheet(settled: SheetMapping) {
    setSheet({ ...sheet, ...settled });
    ask(file, { ...sheet, ...settled });
  }

  function askPublisher() {
    takeFile();
    ask();
  }

  return (
    <div className="flex flex-col gap-5">
      <Panel
        title={saved ? savedName(saved) : t(`sources.${source}.name`)}
        about={t(saved ? "saved.about" : `sources.${source}.about`)}
        actions={
          <>
            {downloadable && (
              <Button
                kind={report ? "plain" : "main"}
                icon={CloudDownload}
                busy={downloading}
                onClick={askPublisher}
              >
                {t("fromPublisher")}
              </Button>
            )}
            {format === "csv" && (
              <DownloadButton name="car-parks-template.csv">{t("template")}</DownloadButton>
            )}
            {summary.data && !showsMapping && (
              <Button icon={SlidersHorizontal} onClick={() => setRemapping(true)}>
                {t("saved.change")}
              </Button>
            )}
            {saved && <ForgetSource saved={saved} />}
          </>
        }
      >
        <FileDrop format={format} file={file} onFile={takeFile} />
      </Panel>
      {showsMapping && (
        <MappingForm
          saved={saved?.mapping}
          summary={summary.data}
          applied={applying.isSuccess}
          onEdit={drop}
          onReady={(mapping) => ask(file, mapping)}
        />
      )}
      {!applying.isSuccess && (
        <>
          <SheetColumns columns={questions.columns} sheet={sheet} onSettle={settleSheet} />
          <SameCarParks renames={questions.renames} sheet={sheet} onSettle={settleSheet} />
        </>
      )}
      {(downloading || review.isPending || (summary.isPending && showsMapping)) && (
        <Surface ref={arrival} className="flex scroll-mt-20 flex-col">
          <Loading label={t(file ? "reading" : "downloading")} />
          {downloading && (
            <Button icon={X} onClick={cancel} className="mb-4 self-center sm:mb-5">
              {t("cancelDownload")}
            </Button>
          )}
        </Surface>
      )}
      {error && (
        <div ref={arrival}>
          <ImportFailure source={source} error={error} />
        </div>
      )}
      {report && (
        <div ref={arrival} className="scroll-mt-20">
          <Review
            report={report}
            hasNewMapping={showsMapping}
            busy={applying.isPending}
            error={applying.error}
            onApply={applying.mutate}
            onReviewAgain={() => ask(file, review.variables?.mapping)}
          />
        </div>
      )}
    </div>
  );
}
