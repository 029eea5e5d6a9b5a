import { clockText, wallClock, type Instant } from "@kvarter/core";
import { clamp } from "es-toolkit/math";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { usePhrases } from "@/hooks/use-phrases";
import { Button } from "./button";
import { Sheet } from "./overlay";
import { TimeGrid, type TimeRange } from "./time-grid";

interface TimePickerProps extends TimeRange {
  title: string;
  confirmLabel?: string;
  value: Instant;
  /** Called on confirming, before `onClose`. */
  onPick(at: Instant): void;
  onClose(): void;
}

/** A sheet for choosing one day and time. */
export function TimePicker(props: TimePickerProps) {
  const { title, confirmLabel, value, onPick, onClose, ...range } = props;
  const { t } = useTranslation();
  const phrases = usePhrases();
  const [wanted, setWanted] = useState(value);
  const at = clamp(wanted, range.min, range.max);

  function confirm() {
    onPick(at);
    onClose();
  }

  return (
    <Sheet
      title={title}
      note={`${phrases.date(wallClock(at).day, "wide")} · ${clockText(at)}`}
      onClose={onClose}
      footer={<Button label={confirmLabel ?? t("done")} onPress={confirm} />}
    >
      <TimeGrid {...range} value={at} onChange={setWanted} />
    </Sheet>
  );
}
