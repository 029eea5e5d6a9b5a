import { Check } from "lucide-react";
import type { MouseEvent, ReactNode } from "react";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/badge";
import { Button } from "@/components/button";
import { LeaveGuard } from "./leave-guard";

interface Props {
  label: string;
  busy: boolean;
  /** Shown while there is nothing to save. */
  idleText?: string;
  /** Why the last save did not go through. */
  children?: ReactNode;
}

/** A double click is one save, also before the button has had time to turn busy. */
const ignoreSecondClick = (event: MouseEvent) => event.detail > 1 && event.preventDefault();

export function SaveBar({ label, busy, idleText, children }: Props) {
  const { t } = useTranslation("record");
  const { isDirty, errors } = useFormState();
  const refused = Object.keys(errors).length > 0;
  return (
    <div className="sticky bottom-3 z-20 grid gap-3 rounded-panel border border-input bg-popover/95 p-3 shadow-float backdrop-blur-xl">
      {children}
      <div className="flex flex-wrap items-center justify-end gap-3">
        <p role="status" className="flex flex-1 pl-1 text-[13px] text-muted-foreground">
          {refused || isDirty ? (
            <Badge tone={refused ? "bad" : "caution"}>
              {t(refused ? "mendFields" : "unsaved")}
            </Badge>
          ) : (
            idleText
          )}
        </p>
        <Button type="submit" kind="main" icon={Check} busy={busy} onClick={ignoreSecondClick}>
          {label}
        </Button>
      </div>
      {isDirty && <LeaveGuard />}
    </div>
  );
}
