import type { SavedSource } from "@kvarter/core";
import { useMutation } from "@tanstack/react-query";
import { Trash2 } from "lucide-react";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, IconButton } from "@/components/button";
import { Dialog } from "@/components/dialog";
import { FieldError } from "@/components/field";
import { failureText } from "@/i18n/failure-text";
import { forgetSource } from "@/services/imports";
import { lists } from "@/services/lists";
import { queryClient } from "@/services/query-client";

export const savedName = ({ mapping: { municipality, layer } }: SavedSource) =>
  layer ? `${municipality} · ${layer}` : municipality;

export function ForgetSource({ saved }: { saved: SavedSource }) {
  const { t } = useTranslation("imports");
  const [asking, setAsking] = useState(false);
  const forgetting = useMutation({
    mutationFn: () => forgetSource(saved.id),
    onSuccess: () => queryClient.invalidateQueries(lists.savedSources()),
  });
  return (
    <>
      <IconButton label={t("saved.forget")} icon={Trash2} onClick={() => setAsking(true)} />
      {asking && (
        <Dialog
          title={t("saved.forgetQuestion", { name: savedName(saved) })}
          about={t("saved.forgetAbout")}
          onClose={() => setAsking(false)}
          actions={
            <Button kind="danger" busy={forgetting.isPending} onClick={() => forgetting.mutate()}>
              {t("saved.forget")}
            </Button>
          }
        >
          {forgetting.error && <FieldError>{failureText(forgetting.error)}</FieldError>}
        </Dialog>
      )}
    </>
  );
}
