import { isWorthKeeping, type Spot } from "@kvarter/core";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { RoundButton } from "@/components/button";
import { Card } from "@/components/card";
import { QuestionDialog } from "@/components/overlay";
import { TileRow } from "@/components/tile-row";
import { ReportLink } from "@/shared/sign/report-link";
import { useReadDate } from "@/shared/sign/use-read-date";
import { keepSign, removeKeptSign, useKeptSignAt } from "@/state/kept-signs";
import type { SignVerdict } from "../hooks/use-sign-verdict";
import { clearPole, usePole } from "../store";

interface RemoveProps {
  spot: Spot;
  onClose(): void;
}

export function RemoveSignDialog({ spot, onClose }: RemoveProps) {
  const { t } = useTranslation("reports");
  return (
    <QuestionDialog
      destructive
      title={t("kept.removeQuestion")}
      text={t("kept.removeText")}
      confirmLabel={t("kept.removeSign")}
      onConfirm={() => {
        onClose();
        clearPole();
        removeKeptSign(spot);
      }}
      onClose={onClose}
    />
  );
}

/** Keeps the pole on the driver's map as it is entered, says so, and offers to report it. */
export function KeptNote({ ruleSet, placeRef }: SignVerdict) {
  const { t } = useTranslation("reports");
  // A position that moves on must not plant the same sign again.
  const [spot] = useState(placeRef.spot);
  const { signs, noPaymentSeen } = usePole();
  const kept = useKeptSignAt(spot);
  const readDate = useReadDate();
  const [removing, setRemoving] = useState(false);
  const worthKeeping = isWorthKeeping(ruleSet);

  useEffect(() => {
    if (worthKeeping) keepSign(spot, { signs, noPaymentSeen });
    else removeKeptSign(spot);
  }, [signs, noPaymentSeen, worthKeeping, spot]);

  return (
    <>
      {kept && (
        <Card>
          <TileRow
            icon="bookmark-outline"
            title={t("kept.onMap")}
            note={t("kept.onMapNote", { date: readDate(kept) })}
          >
            <RoundButton
              icon="trash-outline"
              label={t("kept.removeFromMap")}
              onPress={() => setRemoving(true)}
            />
          </TileRow>
        </Card>
      )}
      <ReportLink about={{ spot, pole: { signs, noPaymentSeen } }} />
      {removing && <RemoveSignDialog spot={spot} onClose={() => setRemoving(false)} />}
    </>
  );
}
