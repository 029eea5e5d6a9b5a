import { checkOutline, type Outline } from "@kvarter/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { Dialog } from "@/components/dialog";
import { Field } from "@/components/field";
import { TextArea } from "@/components/inputs";
import { problemText } from "@/i18n/failure-text";
import { readOutline, writeOutline } from "./outline-text";

interface Props {
  outline: Outline | null;
  onChange(outline: Outline): void;
  onClose(): void;
}

export function CornersDialog({ outline, onChange, onClose }: Props) {
  const { t } = useTranslation("outline");
  const [original] = useState(() => writeOutline(outline, t("typed.holeWord")));
  const [text, setText] = useState(original);
  const [error, setError] = useState<string>();

  function take() {
    const read = readOutline(text);
    if ("badLine" in read) return setError(t("typed.badLine", { line: read.badLine }));
    const { value, problems } = checkOutline(read.outline);
    if (!value) return setError(problemText({ ...problems[0]!, path: "polygon" }));
    if (text !== original) onChange(value);
    onClose();
  }

  return (
    <Dialog
      title={t("typed.title")}
      about={t("typed.about")}
      typedIn={text !== original}
      onClose={onClose}
      actions={
        <Button kind="main" onClick={take}>
          {t("typed.take")}
        </Button>
      }
    >
      <Field label={t("typed.label")} hint={t("typed.hint")} error={error}>
        <TextArea
          rows={10}
          className="font-mono text-[13px]"
          placeholder={"55.6761, 12.5683\n55.6770, 12.5701\n55.6752, 12.5710"}
          value={text}
          onChange={({ target }) => setText(target.value)}
        />
      </Field>
    </Dialog>
  );
}
