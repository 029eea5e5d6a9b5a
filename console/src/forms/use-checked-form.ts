import type { Checked, Problem } from "@kvarter/core";
import { useEffect } from "react";
import { set, useForm, type DefaultValues, type FieldValues } from "react-hook-form";
import type { Path, UseFormSetError } from "react-hook-form";
import { problemText } from "@/i18n/failure-text";
import { useLanguage } from "@/i18n/language";
import { isRefused } from "@/services/http";

/** A problem with something that has no field of its own is shown at the nearest one. */
const fieldOf = ({ path }: Problem) =>
  path
    .replace(/priceSteps\.\d+$/, "$&.afterMinutes")
    .replace(/^location$/, "location.lat")
    .replace(/^(paymentMethods)\.\d+$/, "$1");

const errorOf = (problem: Problem) => ({ type: problem.code, message: problemText(problem) });

/** Marks what only the server could find, such as a name that is taken. */
export function showRefusedFields<Values extends FieldValues>(
  form: { setError: UseFormSetError<Values> },
  error: unknown,
) {
  if (!isRefused(error, 400)) return;
  for (const problem of error.body.problems ?? []) {
    form.setError(fieldOf(problem) as Path<Values>, errorOf(problem), { shouldFocus: true });
  }
}

/** A form whose values are turned into a draft and checked by core, as the server will check it. */
export function useCheckedForm<Values extends FieldValues, Draft>(
  initial: Values,
  check: (values: Values) => Checked<Draft>,
) {
  const form = useForm<Values, unknown, Draft>({
    defaultValues: initial as DefaultValues<Values>,
    reValidateMode: "onSubmit",
    resolver(values) {
      const { value, problems } = check(values);
      if (value !== null) return { values: value, errors: {} };
      const errors = {};
      for (const problem of problems) {
        set(errors, fieldOf(problem), errorOf(problem));
      }
      return { values: {}, errors };
    },
  });

  // Mending one field may settle another's problem, so the whole form is checked again.
  const { isSubmitted } = form.formState;
  const language = useLanguage();
  useEffect(() => {
    if (!isSubmitted) return;
    const callback = () => void form.trigger();
    callback();
    return form.subscribe({ formState: { values: true }, callback });
  }, [form, isSubmitted, language]);

  return form;
}
