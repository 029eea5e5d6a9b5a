import { CODE_DIGITS, CODE_MINUTES, tidyCode } from "@kvarter/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "@/components/button";
import { Column, Row } from "@/components/stack";
import { TextField } from "@/components/text-field";
import { TileRow } from "@/components/tile-row";
import { toast } from "@/components/toast";
import { useLanguage } from "@/i18n/language";
import { askForCode, signInWithCode } from "@/state/account/sign-in";
import { space, typeface } from "@/theme/tokens";

interface CodePaneProps {
  email: string;
  onOtherEmail(): void;
  onDone?(): void;
}

export function CodePane({ email, onOtherEmail, onDone }: CodePaneProps) {
  const { t } = useTranslation("account");
  const language = useLanguage();
  const [code, setCode] = useState("");
  const [error, setError] = useState<string>();
  const [busy, setBusy] = useState<"checking" | "resending" | null>(null);

  async function check(digits: string) {
    if (busy) return;
    if (digits.length !== CODE_DIGITS) return setError(t("code.length", { digits: CODE_DIGITS }));
    setBusy("checking");
    const trouble = await signInWithCode({ email, code: digits });
    setBusy(null);
    if (trouble) setError(t(`code.trouble.${trouble}`));
    else onDone?.();
  }

  // The field has no maxLength, which would cut a pasted "123 456" short before it is tidied.
  function takeTyped(typed: string) {
    const digits = tidyCode(typed);
    if (digits === code) return;
    setCode(digits);
    setError(undefined);
    if (digits.length === CODE_DIGITS) void check(digits);
  }

  async function resend() {
    if (busy) return;
    setBusy("resending");
    const trouble = await askForCode({ email, language });
    setBusy(null);
    if (trouble) return setError(t(`email.trouble.${trouble}`));
    setCode("");
    setError(undefined);
    toast({ tone: "good", title: t("code.resent"), text: t("code.resentNote") });
  }

  return (
    <>
      <TileRow icon="mail-open-outline" title={t("code.title")} note={t("code.note", { email })} />
      <TextField
        mono
        autoFocus
        label={t("code.label")}
        hint={t("code.hint", { minutes: CODE_MINUTES })}
        placeholder={"·".repeat(CODE_DIGITS)}
        error={error}
        value={code}
        onChangeText={takeTyped}
        onSubmitEditing={() => check(code)}
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="done"
        style={styles.digits}
      />
      <Column gap="xs">
        <Button label={t("signIn.title")} busy={busy === "checking"} onPress={() => check(code)} />
        <Row wrap gap="none" style={styles.links}>
          <Button
            fill
            look="plain"
            label={t("code.resend")}
            busy={busy === "resending"}
            onPress={resend}
          />
          <Button fill look="plain" label={t("code.otherEmail")} onPress={onOtherEmail} />
        </Row>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  digits: { fontSize: typeface.pageTitle.fontSize, letterSpacing: space.sm, textAlign: "center" },
  links: { marginBottom: -space.sm },
});
