import { CODE_DIGITS, CODE_MINUTES, emailProblem, tidyCode, tidyEmail } from "@kvarter/core";
import { useMutation } from "@tanstack/react-query";
import { useForm } from "react-hook-form";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { Field } from "@/components/field";
import { Input } from "@/components/inputs";
import { Notice } from "@/components/notice";
import { failureText } from "@/i18n/failure-text";
import { useLanguage } from "@/i18n/language";
import { isRefused } from "@/services/http";
import { mailCode, signIn } from "@/services/sign-in";
import { useSignIn } from "@/services/sign-in-store";

function useMailing() {
  const language = useLanguage();
  return useMutation({ mutationFn: (email: string) => mailCode({ email, language }) });
}

function AddressStep({ email, onSent }: { email: string; onSent(email: string): void }) {
  const { t } = useTranslation("signIn");
  const { register, handleSubmit, formState } = useForm({ defaultValues: { email } });
  const mailing = useMailing();
  const submit = handleSubmit(({ email }) =>
    mailing.mutate(tidyEmail(email), { onSuccess: (_, sentTo) => onSent(sentTo) }),
  );
  const validate = (typed: string) => !emailProblem(typed) || t("emailWanted");
  return (
    <form noValidate onSubmit={submit} className="flex flex-col gap-4">
      <Field label={t("email")} error={formState.errors.email?.message}>
        <Input
          type="email"
          autoComplete="email"
          autoFocus
          className="h-11"
          {...register("email", { validate })}
        />
      </Field>
      {mailing.isError && (
        <Notice tone="bad" title={t("notSent")}>
          {failureText(mailing.error)}
        </Notice>
      )}
      <Button type="submit" kind="main" size="large" busy={mailing.isPending}>
        {t("sendCode")}
      </Button>
    </form>
  );
}

function CodeStep({ email, onBack }: { email: string; onBack(): void }) {
  const { t } = useTranslation("signIn");
  const { register, handleSubmit, formState, setError, reset } = useForm({
    defaultValues: { code: "" },
  });
  const mailing = useMailing();
  const entering = useMutation({
    mutationFn: signIn,
    onError: (error) => setError("code", { message: failureText(error) }),
  });
  const submit = handleSubmit(({ code }) => entering.mutate({ email, code: tidyCode(code) }));
  const validate = (typed: string) =>
    tidyCode(typed).length === CODE_DIGITS || t("codeWanted", { digits: CODE_DIGITS });

  if (isRefused(entering.error, 403)) {
    return (
      <div className="flex flex-col gap-4">
        <Notice tone="bad" title={t("notStaff.title", { email })}>
          {t("notStaff.hint")}
        </Notice>
        <Button size="large" autoFocus onClick={onBack}>
          {t("otherAddress")}
        </Button>
      </div>
    );
  }
  return (
    <form noValidate onSubmit={submit} className="flex flex-col gap-4">
      <Field
        label={t("code")}
        hint={t("codeSent", { email, minutes: CODE_MINUTES })}
        error={formState.errors.code?.message}
      >
        <Input
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          className="h-11 font-mono text-lg tracking-[0.4em]"
          {...register("code", { validate })}
        />
      </Field>
      {mailing.isSuccess && <Notice tone="good" title={t("sentAgain")} />}
      {mailing.isError && (
        <Notice tone="bad" title={t("notSent")}>
          {failureText(mailing.error)}
        </Notice>
      )}
      <Button type="submit" kind="main" size="large" busy={entering.isPending}>
        {t("title")}
      </Button>
      <div className="flex flex-wrap justify-between">
        <Button kind="quiet" size="small" onClick={onBack}>
          {t("otherAddress")}
        </Button>
        <Button
          kind="quiet"
          size="small"
          busy={mailing.isPending}
          onClick={() => mailing.mutate(email, { onSuccess: () => reset() })}
        >
          {t("sendAgain")}
        </Button>
      </div>
    </form>
  );
}

export function SignInSteps() {
  const [{ email, sent }, setStep] = useState({
    email: useSignIn.getState().email ?? "",
    sent: false,
  });
  return sent ? (
    <CodeStep email={email} onBack={() => setStep({ email, sent: false })} />
  ) : (
    <AddressStep email={email} onSent={(email) => setStep({ email, sent: true })} />
  );
}
