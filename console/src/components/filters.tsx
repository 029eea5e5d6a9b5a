import { X } from "lucide-react";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "./button";
import { Select, type Choice } from "./inputs";

/** The band above a table, for search and filters. */
export function FilterBar({ count, children }: { count?: string; children: ReactNode }) {
  return (
    <div className="flex flex-wrap items-center gap-2 border-b px-4 py-3 sm:px-5">
      <p
        role="status"
        className="mr-auto min-h-5 font-mono text-[13px] text-muted-foreground max-sm:w-full"
      >
        {count}
      </p>
      {children}
    </div>
  );
}

interface SelectProps {
  label: string;
  blank?: string;
  value: string | undefined;
  choices: Choice[];
  onChoose(value: string | undefined): void;
}

export function FilterSelect({ label, value = "", onChoose, ...rest }: SelectProps) {
  return (
    <Select
      aria-label={label}
      value={value}
      onChange={({ target }) => onChoose(target.value || undefined)}
      className="max-sm:flex-1 max-sm:basis-36 sm:max-w-56"
      {...rest}
    />
  );
}

/** A filter that a link brought along. Pressing it lifts the filter. */
export function FilterTag({ label, onLift }: { label: string; onLift(): void }) {
  const { t } = useTranslation();
  return (
    <Button
      aria-label={t("liftFilter", { label })}
      onClick={onLift}
      className="max-w-full rounded-full border-accent/50 bg-primary/15 text-accent"
    >
      <span className="truncate">{label}</span>
      <X />
    </Button>
  );
}
