import type { ImportSource, ReadColumn, SheetMapping, ZoneMapping } from "@kvarter/core";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef, useState, type RefObject } from "react";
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

function restart(call: RefObject<AbortController | null>) {
  call.current?.abort();
  call.current = new AbortController();
  return call.current.signal;
}

/** One source's way from a file to a review, and on to the catalogue. */
export function useImport(source: ImportSource) {
  const { t } = useTranslation("imports");
  const [questions, setQuestions] = useState(NO_QUESTIONS);
  const reviewCall = useRef<AbortController>(null);
  const applyCall = useRef<AbortController>(null);
  const review = useMutation({
    mutationFn: (order: ImportOrder) => runImport(order, restart(reviewCall)),
  });
  const applying = useMutation({
    mutationFn: (allowRemoval: boolean) =>
      runImport(review.variables!, restart(applyCall), {
        apply: review.data!.fingerprint,
        allowRemoval,
      }),
    onSuccess: (report) =>
      report.changeId === null
        ? queryClient.invalidateQueries(lists.savedSources())
        : announceChange(t("applied"), report),
  });

  // A download holds one of the server's few import threads, so one that nobody waits for is stopped.
  useEffect(() => () => reviewCall.current?.abort(), []);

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
    reviewCall.current?.abort();
    review.reset();
    applying.reset();
    setQuestions(NO_QUESTIONS);
  }

  const cancel = () => (applying.isPending ? applyCall.current?.abort() : drop());

  return { review, applying, questions, ask, drop, cancel };
}
