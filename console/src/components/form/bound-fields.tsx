// Controls that read and write one value of the form around them.
import { ToggleGroup } from "radix-ui";
import type { ComponentProps } from "react";
import { useController, useFormContext, useFormState } from "react-hook-form";
import { twMerge } from "tailwind-merge";
import { Field, type Labelling } from "@/components/field";
import { Input, Select, Checkbox } from "@/components/inputs";
import { FORMATS } from "@/forms/formats";

interface Named {
  name: string;
}

export function useFieldError(name: string): string | undefined {
  return useFormContext().getFieldState(name, useFormState({ name })).error?.message;
}

type TextProps = Named & ComponentProps<"input"> & { format?: keyof typeof FORMATS };

export function BoundInput({ name, format = "text", ...rest }: TextProps) {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ name });
  const { inputMode, tidy } = FORMATS[format];
  return (
    <Input
      inputMode={inputMode}
      {...field}
      {...rest}
      // After `rest`, in which a Field passes an empty ref. The form focuses a refused field by it.
      ref={ref}
      aria-invalid={fieldState.invalid || undefined}
      onBlur={() => tidy(field.value) !== field.value && field.onChange(tidy(field.value))}
    />
  );
}

export function TextField({ label, hint, className, ...rest }: Labelling & TextProps) {
  return (
    <Field {...{ label, hint, className }} error={useFieldError(rest.name)}>
      <BoundInput {...rest} />
    </Field>
  );
}

export function SelectField({
  name,
  label,
  hint,
  className,
  ...rest
}: Labelling & Named & ComponentProps<typeof Select>) {
  const { field, fieldState } = useController({ name });
  return (
    <Field {...{ label, hint, className }} error={fieldState.error?.message}>
      <Select {...field} {...rest} />
    </Field>
  );
}

export function CheckboxField({ name, ...rest }: Named & ComponentProps<typeof Checkbox>) {
  const { value, ...field } = useController({ name }).field;
  return <Checkbox checked={value} {...field} {...rest} />;
}

interface PillsProps<Value> extends Named {
  options: readonly Value[];
  labelOf(option: Value): string;
  /** A shorter text to show in place of the label. */
  faceOf?(option: Value): string;
  className?: string;
}

/** Several choices under one tab stop. The arrow keys move among them. */
export function BoundPills<Value extends string | number>({
  name,
  options,
  labelOf,
  faceOf,
  className,
  ...rest
}: PillsProps<Value>) {
  const { value, onChange, ref } = useController({ name }).field;
  return (
    <ToggleGroup.Root
      {...rest}
      ref={ref}
      type="multiple"
      value={value.map(String)}
      onValueChange={(chosen) => onChange(options.filter((option) => chosen.includes(`${option}`)))}
      className={twMerge("flex flex-wrap gap-1.5", className)}
    >
      {options.map((option) => (
        <ToggleGroup.Item
          key={option}
          value={`${option}`}
          aria-label={labelOf(option)}
          title={faceOf && labelOf(option)}
          className={twMerge(
            "h-8 rounded-full border border-input px-3 text-[13px] text-muted-foreground hover:text-foreground aria-pressed:border-accent/50 aria-pressed:bg-primary/15 aria-pressed:font-semibold aria-pressed:text-accent pointer-coarse:h-11",
            faceOf && "min-w-6 flex-1 rounded-lg border-transparent bg-muted px-0 text-xs",
          )}
        >
          {(faceOf ?? labelOf)(option)}
        </ToggleGroup.Item>
      ))}
    </ToggleGroup.Root>
  );
}
