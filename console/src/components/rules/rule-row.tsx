import { RULE_DAYS, type Rule, type RuleWarning, type ZoneKind } from "@kvarter/core";
import { ChevronDown, Copy, Trash2 } from "lucide-react";
import { useId, useState, type ChangeEvent, type ReactNode } from "react";
import { useFormContext, useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { twMerge } from "tailwind-merge";
import { IconButton } from "@/components/button";
import { FieldError } from "@/components/field";
import { BoundInput, BoundPills, CheckboxField } from "@/components/form/bound-fields";
import type { HasRules } from "@/forms/rule-values";
import { usePhrases } from "@/i18n/language";
import { RuleExtras } from "./rule-extras";
import { RuleRemarks } from "./rule-remarks";

const ONE_LINE =
  "@3xl:grid-cols-[1.25rem_minmax(0,1fr)_4.25rem_4.25rem_4.5rem_5.75rem_2.75rem_6rem]";

const TYPED = [
  { field: "start", format: "clock" },
  { field: "end", format: "clock" },
  { field: "pricePerHourDkk", format: "kroner" },
  { field: "maxMinutes", format: "minutes" },
] as const;

const IN_THE_ROW = ["days", ...TYPED.map(({ field }) => field), "discRequired"] as const;

export function RuleHeads() {
  const { t } = useTranslation("rules");
  return (
    <div
      aria-hidden
      className={`caps hidden whitespace-nowrap gap-x-2 px-5 py-2.5 text-muted-foreground @3xl:grid ${ONE_LINE}`}
    >
      <span />
      {IN_THE_ROW.map((field) => (
        <span key={field}>{t(`heads.${field}`)}</span>
      ))}
    </div>
  );
}

/** Where the panel is too narrow for one line, each control has a label of its own. */
function Headed({ head, children }: { head: string; children: ReactNode }) {
  return (
    <div className="col-span-4 @md:col-span-3 @3xl:col-span-1">
      <span aria-hidden className="caps mb-1 block text-muted-foreground @3xl:hidden">
        {head}
      </span>
      {children}
    </div>
  );
}

interface Props {
  index: number;
  kind: ZoneKind;
  rule: Rule | undefined;
  warnings: RuleWarning[];
  onCopy(): void;
  onRemove(): void;
}

export function RuleRow({ index, kind, rule, warnings, onCopy, onRemove }: Props) {
  const { t } = useTranslation("rules");
  const phrases = usePhrases();
  const id = useId();
  const name = `rules.${index}` as const;
  const title = t("numbered", { number: index + 1 });
  const errors = useFormState<HasRules>({ name }).errors.rules?.[index] ?? {};
  const priceUnknown = useWatch<HasRules>({ name: `${name}.priceUnknown` });
  const { getValues, setValue } = useFormContext<HasRules>();
  const [open, setOpen] = useState(false);
  const complaints = IN_THE_ROW.filter((field) => errors[field]);
  if (!open && Object.keys(errors).length > complaints.length) setOpen(true);

  /** As on a sign, the disc comes and goes with the limit. It can still be unticked. */
  function typeLimit({ target }: ChangeEvent<HTMLInputElement>) {
    const limited = target.value !== "";
    if (limited !== (getValues(name).maxMinutes !== ""))
      setValue(`${name}.discRequired`, limited, { shouldDirty: true });
    setValue(`${name}.maxMinutes`, target.value, { shouldDirty: true });
  }

  const described = (field: (typeof IN_THE_ROW)[number]) => ({
    name: `${name}.${field}`,
    "aria-label": t(`fields.${field}`),
    "aria-describedby": errors[field] && `${id}-${field}`,
  });

  return (
    <div
      role="group"
      aria-label={title}
      className="border-t px-4 py-3 first:border-t-0 sm:px-5 @max-3xl:nth-2:border-t-0 @3xl:py-2"
    >
      <div className={`grid grid-cols-12 items-center gap-2 @md:grid-cols-15 ${ONE_LINE}`}>
        <span
          aria-hidden
          className="col-span-4 font-mono text-[13px] text-muted-foreground @md:col-span-1"
        >
          <span className="@md:hidden">{title}</span>
          <span className="@max-md:hidden">{index + 1}</span>
        </span>
        <BoundPills
          {...described("days")}
          options={RULE_DAYS}
          labelOf={(day) => phrases.dayName(day, "wide")}
          faceOf={(day) => phrases.dayName(day).slice(0, day === 8 ? 3 : 2)}
          className="col-span-full flex-nowrap gap-0.5 @md:col-span-10 @3xl:col-span-1"
        />
        {TYPED.map(({ field, format }) => (
          <Headed key={field} head={t(`heads.${field}`)}>
            <BoundInput
              {...described(field)}
              {...(field === "maxMinutes" && { onChange: typeLimit })}
              format={format}
              placeholder={field === "pricePerHourDkk" && priceUnknown ? "?" : "–"}
              className={twMerge(
                "h-8 rounded-lg px-2.5 tabular-nums",
                format === "clock" && "font-mono text-[13px]",
              )}
            />
          </Headed>
        ))}
        <Headed head={t("heads.discRequired")}>
          <CheckboxField
            name={`${name}.discRequired`}
            label={<span className="sr-only">{t("fields.discRequired")}</span>}
            className="py-1.5 pl-2"
          />
        </Headed>
        <div className="col-span-8 col-end-[-1] row-start-1 flex justify-end @md:col-span-4 @md:col-end-[-1] @3xl:col-span-1 @3xl:col-end-[-1]">
          <IconButton
            label={t("more")}
            icon={ChevronDown}
            aria-expanded={open}
            className="aria-expanded:*:rotate-180"
            onClick={() => setOpen(!open)}
          />
          <IconButton label={t("copy")} icon={Copy} onClick={onCopy} />
          <IconButton
            label={t("remove")}
            icon={Trash2}
            className="hover:text-bad"
            onClick={onRemove}
          />
        </div>
      </div>
      <div className="flex flex-col gap-1 not-empty:mt-1.5 @3xl:pl-7">
        {complaints.map((field) => (
          <FieldError
            key={field}
            id={`${id}-${field}`}
          >{`${t(`fields.${field}`)}: ${errors[field]?.message}`}</FieldError>
        ))}
        {rule && <RuleRemarks index={index} kind={kind} rule={rule} warnings={warnings} />}
        {open && <RuleExtras index={index} />}
      </div>
    </div>
  );
}
