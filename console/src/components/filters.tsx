import { X } from "lucide-react";
import { useTranslation } from "react-i18next";
import { Button } from "./button";
import { Select, type Choice } from "./inputs";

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
