import { Check, ChevronDown } from "lucide-react";
import { useId, type ComponentProps, type ReactNode } from "react";
import { twMerge } from "tailwind-merge";

const BOX =
  "h-9 w-full min-w-0 rounded-control border border-input bg-muted px-3 text-foreground -outline-offset-1 placeholder:text-muted-foreground/75 disabled:opacity-50 aria-invalid:border-bad aria-invalid:outline-bad pointer-coarse:min-h-11 pointer-coarse:text-base";

export function Input({ className, ...rest }: ComponentProps<"input">) {
  return <input autoComplete="off" className={twMerge(BOX, className)} {...rest} />;
}

export function TextArea({ className, ...rest }: ComponentProps<"textarea">) {
  return (
    <textarea
      spellCheck={false}
      className={twMerge(BOX, "block h-auto py-2", className)}
      {...rest}
    />
  );
}

export interface Choice<Value extends string = string> {
  value: Value;
  label: string;
}

export function choicesOf<Value extends string>(
  values: readonly Value[],
  label: (value: Value) => string,
): Choice<Value>[] {
  return values.map((value) => ({ value, label: label(value) }));
}

interface SelectProps extends ComponentProps<"select"> {
  choices: readonly Choice[];
  /** Names the choice of nothing. */
  blank?: string;
}

export function Select({ choices, blank, className, ...rest }: SelectProps) {
  return (
    <span className={twMerge("relative block min-w-0", className)}>
      <select className={twMerge(BOX, "appearance-none truncate pr-8")} {...rest}>
        {blank && <option value="">{blank}</option>}
        {choices.map(({ value, label }) => (
          <option key={value} value={value}>
            {label}
          </option>
        ))}
      </select>
      <ChevronDown className="pointer-events-none absolute top-1/2 right-2.5 -translate-y-1/2 text-muted-foreground" />
    </span>
  );
}

interface CheckboxProps extends ComponentProps<"input"> {
  label: ReactNode;
  hint?: ReactNode;
}

export function Checkbox({ label, hint, className, ...rest }: CheckboxProps) {
  const id = useId();
  return (
    <label
      className={twMerge(
        "relative flex cursor-pointer items-start gap-2.5 py-1 pointer-coarse:py-3",
        className,
      )}
    >
      <input
        type="checkbox"
        aria-labelledby={id}
        aria-describedby={hint ? `${id}-hint` : undefined}
        className="peer size-5 shrink-0 cursor-pointer appearance-none rounded-md border border-muted-foreground/70 bg-muted checked:border-primary checked:bg-primary"
        {...rest}
      />
      <Check
        strokeWidth={3}
        className="pointer-events-none invisible absolute size-5 p-[3px] text-primary-foreground peer-checked:visible"
      />
      <span className="min-w-0">
        <span id={id} className="block font-medium">
          {label}
        </span>
        {hint && (
          <span id={`${id}-hint`} className="block text-[13px] text-muted-foreground">
            {hint}
          </span>
        )}
      </span>
    </label>
  );
}
