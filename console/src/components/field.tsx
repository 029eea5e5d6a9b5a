import { Slot } from "radix-ui";
import { useId, type ReactElement } from "react";
import { twMerge } from "tailwind-merge";

export interface Labelling {
  label: string;
  hint?: string;
  className?: string;
}

interface Props extends Labelling {
  error?: string;
  children: ReactElement;
}

/** Ties a label, and a hint or an error, to the control inside. */
export function Field({ label, hint, error, className, children }: Props) {
  const id = useId();
  return (
    <div className={twMerge("flex min-w-0 flex-col gap-1.5", className)}>
      <label id={`${id}-label`} htmlFor={id} className="caps text-muted-foreground">
        {label}
      </label>
      <Slot.Root
        id={id}
        aria-labelledby={`${id}-label`}
        aria-invalid={error ? true : undefined}
        aria-describedby={error || hint ? `${id}-note` : undefined}
      >
        {children}
      </Slot.Root>
      {error ? (
        <FieldError id={`${id}-note`}>{error}</FieldError>
      ) : (
        hint && (
          <p id={`${id}-note`} className="text-[13px] text-muted-foreground">
            {hint}
          </p>
        )
      )}
    </div>
  );
}

export function FieldError({ id, children }: { id?: string; children?: string }) {
  if (!children) return null;
  return (
    <p id={id} role="alert" className="text-[13px] font-semibold text-bad">
      {children}
    </p>
  );
}
