import { emailProblem, tidyEmail } from "@kvarter/core";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { Column } from "@/components/stack";
import { TextField } from "@/components/text-field";
import { TileRow } from "@/components/tile-row";
import { useOpenPublicPage } from "@/hooks/use-open-public-page";
import { useLanguage } from "@/i18n/language";
import { askForCode } from "@/state/account/sign-in";

interface EmailPaneProps {
  email: string;
  autoFocus: boolean;
  onSent(email: string): void;
}

export function EmailPane({ email, autoFocus, onSent }: EmailPaneProps) {
  const { t } = useTranslation(["account", "about"]);
  const openPublicPage = useOpenPublicPage();
  const language = useLanguage();
  const form = useForm({ defaultValues: { email } });
  const { field, fieldState } = useController({
    control: form.control,
    name: "email",
    rules: {
      validate(typed) {
        const problem = emailProblem(typed);
        return problem ? t(`email.problem.${problem}`) : true;
      },
    },
  });
  const busy = form.formState.isSubmitting;

  const send = form.handleSubmit(async (typed) => {
    const address = tidyEmail(typed.email);
    const trouble = await askForCode({ email: address, language });
    if (trouble) form.setError("email", { message: t(`email.trouble.${trouble}`) });
    else onSent(address);
  });

  return (
    <>
      <TileRow icon="mail-outline" title={t("email.title")} note={t("email.note")} />
      <TextField
        label={t("email.label")}
        placeholder={t("email.example")}
        error={fieldState.error?.message}
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={() => busy || send()}
        autoFocus={autoFocus}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <Column gap="sm">
        <Button label={t("email.send")} busy={busy} onPress={() => send()} />
        <Button
          compact
          look="plain"
          icon="shield-checkmark-outline"
          label={t("about:pages.privacy.title")}
          onPress={() => openPublicPage("privacy")}
        />
      </Column>
    </>
  );
}
