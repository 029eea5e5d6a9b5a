import type { ImportSource, ReadColumn, SheetMapping, ZoneMapping } from "@kvarter/core";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { announceChange } from "@/services/changes";
import { Refused } from "@/services/http";
import { runImport, type ImportOrder } from "@/services/imports";
import { lists } from "@/services/lists";
import { queryClient } from "@/services/query-client";
import type { Rename } from "./same-car-parks";

/** What a sheet leaves to the editor. It stays on show while the sheet is reviewed again. */
interface SheetQuestions {
  columns: ReadColumn[];
  renames: Rename[];
}

const NO_QUESTIONS: SheetQuestions = { columns: [], renames: [] };

/** One source's way from a file to a review, and on to the catalogue. */
export function useImport(source: ImportSource) {
  const { t } = useTranslation("imports");
  const [questions, setQuestions] = useState(NO_QUESTIONS);
  const review = useMutation({ mutationFn: (order: ImportOrder) => runImport(order) });
  const applying = useMutation({
    mutationFn: (allowRemoval: boolean) =>
      runImport(review.variables!, { apply: review.data!.fingerprint, allowRemoval }),
    onSuccess: (report) =>
      report.changeId === null
        ? queryClient.invalidateQueries(lists.savedSources())
        : announceChange(t("applied"), report),
  });

  function ask(file?: File, mapping?: ZoneMapping | SheetMapping) {
    const separate = mapping && "separateRows" in mapping ? mapping.separateRows : [];
    applying.reset();
    review.mutate(
      { source, file, mapping },
      {
        onSettled(report, error) {
          const { columns = [] } = report ?? (error instanceof Refused ? error.body : {});
          setQuestions(({ renames }) => ({
            columns,
            renames: renames
              .filter(({ row }) => separate?.includes(row))
              .concat(report?.renamed.items ?? [])
              .sort((a, b) => a.row - b.row),
          }));
        },
      },
    );
  }

  function drop() {
    review.reset();
    applying.reset();
    setQuestions(NO_QUESTIONS);
  }

  return { review, applying, questions, ask, drop };
}
