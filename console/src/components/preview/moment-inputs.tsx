import {
  DAY_MS,
  clockText,
  copenhagenIso,
  instantAt,
  minuteOfText,
  wallClock,
  type Instant,
} from "@kvarter/core";
import { useTranslation } from "react-i18next";
import { Input } from "@/components/inputs";
import { readClock } from "@/forms/typed-text";

/** A day and a time in Copenhagen. They belong to no form, so that Enter saves nothing. */
export function MomentInputs({ at, onChange }: { at: Instant; onChange(at: Instant): void }) {
  const { t } = useTranslation("rules");
  const { day, minute } = wallClock(at);

  function takeTime(typed: string) {
    const time = readClock(typed);
    const moved = instantAt(day, minuteOfText(time));
    if (clockText(moved) === time) onChange(moved);
  }

  return (
    <>
      <Input
        form=""
        type="date"
        required
        min="2000-01-01"
        max="2100-01-01"
        aria-label={t("preview.day")}
        defaultValue={copenhagenIso(at).slice(0, 10)}
        onChange={({ target }) =>
          target.validity.valid && onChange(instantAt(target.valueAsNumber / DAY_MS, minute))
        }
        className="flex-1 basis-32 px-2.5 text-[13px]"
      />
      <Input
        form=""
        inputMode="decimal"
        aria-label={t("preview.time")}
        defaultValue={clockText(at)}
        onChange={({ target }) => takeTime(target.value)}
        onBlur={({ target }) => (target.value = clockText(at))}
        className="w-18 px-0 text-center font-mono text-[13px]"
      />
    </>
  );
}
