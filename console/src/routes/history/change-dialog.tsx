import type { ChangedRecord, ChangeEntry } from "@kvarter/core";
import { useMutation, useQuery } from "@tanstack/react-query";
import { Link } from "@tanstack/react-router";
import { Undo2 } from "lucide-react";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/badge";
import { Button } from "@/components/button";
import { Dialog } from "@/components/dialog";
import { FieldChange } from "@/components/record/field-change";
import { RecordId } from "@/components/record/record-id";
import { Loaded } from "@/components/states";
import { Paging } from "@/components/paging";
import { subjectName } from "@/i18n/subject-name";
import { timeText } from "@/i18n/time-text";
import { actorName } from "@/i18n/who-and-when";
import { undoChange } from "@/services/changes";
import { lists } from "@/services/lists";
import { records } from "@/services/records";
import { EFFECT_TONES, changeTitle } from "./change-words";

function Touched({ record: { type, id, name, effect, differences } }: { record: ChangedRecord }) {
  const { t } = useTranslation("imports");
  return (
    <li className="flex flex-col gap-3 px-6 py-4">
      <div className="flex items-center justify-between gap-3 font-semibold wrap-anywhere">
        <p>
          {effect === "removed" || type === "backdrop" ? (
            subjectName({ type, name })
          ) : (
            <Link
              to={`${records[type].path}/$id`}
              params={{ id }}
              className="rounded text-accent hover:underline"
            >
              {name}
            </Link>
          )}
          {type !== "backdrop" && <RecordId id={id} />}
        </p>
        <Badge tone={EFFECT_TONES[effect]}>{t(`outcomes.${effect}.name`)}</Badge>
      </div>
      {differences.map((difference) => (
        <FieldChange key={difference.field} type={type} {...difference} />
      ))}
    </li>
  );
}

export function ChangeDialog({ entry, onClose }: { entry: ChangeEntry; onClose(): void }) {
  const { t } = useTranslation(["history", "common"]);
  const [page, setPage] = useState(1);
  const touched = useQuery(lists.changedRecords(entry.id, { page }));
  const undoing = useMutation({ mutationFn: undoChange, onSettled: onClose });
  return (
    <Dialog
      title={changeTitle(entry)}
      about={`${actorName(entry.actor)} · ${timeText(entry.at)}`}
      closeLabel={t("common:back")}
      onClose={onClose}
      actions={
        !entry.undoneBy && (
          <Button
            kind="main"
            icon={Undo2}
            busy={undoing.isPending}
            onClick={() => undoing.mutate(entry.id)}
          >
            {t("undoThis")}
          </Button>
        )
      }
    >
      <div className="-m-6">
        <Loaded query={touched}>
          {({ rows, ...paging }) => (
            <>
              <ul className="divide-y">
                {rows.map((record) => (
                  <Touched key={`${record.type} ${record.id}`} record={record} />
                ))}
              </ul>
              <Paging {...paging} onTurn={setPage} />
            </>
          )}
        </Loaded>
      </div>
    </Dialog>
  );
}
