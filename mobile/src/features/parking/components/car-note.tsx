import { SESSION_NOTE_MAX, isBlank, type ParkingSession } from "@kvarter/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { Pill } from "@/components/choice-pills";
import { Sheet } from "@/components/overlay";
import { TextField } from "@/components/text-field";
import { changeStay } from "@/state/stay/actions";
import { LineCard } from "./line-card";

/** What a position cannot tell: a floor or a bay. */
export function CarNote({ session }: { session: ParkingSession }) {
  const { t } = useTranslation(["parking", "common"]);
  const [typed, setTyped] = useState<string | null>(null);
  const { note } = session;

  function save() {
    changeStay(session, { note: isBlank(typed ?? "") ? null : typed?.trim() });
    setTyped(null);
  }

  return (
    <LineCard icon="create-outline" text={note ?? t("note.none")} ink={note ? "main" : "quiet"}>
      <Pill
        label={t(note ? "arrival.change" : "note.add")}
        aria-label={t(note ? "note.changeInFull" : "note.addInFull")}
        onPress={() => setTyped(note ?? "")}
      />
      {typed !== null && (
        // Closing saves too, so that what was typed is never lost.
        <Sheet title={t("note.title")} onClose={save}>
          <TextField
            autoFocus
            label={t("note.label")}
            placeholder={t("note.example")}
            maxLength={SESSION_NOTE_MAX}
            returnKeyType="done"
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={save}
          />
          <Button label={t("common:save")} onPress={save} />
        </Sheet>
      )}
    </LineCard>
  );
}
