import { MAX_SIGN_LENGTH, readSign, type RuleContent, type ZoneKind } from "@kvarter/core";
import type { RuleWords } from "@kvarter/phrasebook";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { Dialog } from "@/components/dialog";
import { Field } from "@/components/field";
import { TextArea } from "@/components/inputs";
import { Notice } from "@/components/notice";
import { usePhrases } from "@/i18n/language";
import { RuleHours } from "./rule-hours";
import { wordsOfRules } from "./rule-words";

function RuleWordsList({ label, lines }: { label: string; lines: RuleWords[] }) {
  return (
    <ul aria-label={label} className="divide-y rounded-row border bg-muted">
      {lines.map(({ days, windows, duty, details }, index) => (
        <li key={index} className="px-4 py-2.5">
          <p className="flex flex-wrap items-baseline gap-x-3">
            <RuleHours days={days} windows={windows} />
            <span className="font-semibold">{duty}</span>
          </p>
          <p className="text-[13px] text-muted-foreground">{details.join(" · ")}</p>
        </li>
      ))}
    </ul>
  );
}

interface Props {
  kind: ZoneKind;
  hasRules: boolean;
  /** Whether drivers can be shown a text that was not wholly understood. If not, it is refused. */
  keepsUnread: boolean;
  onTake(rules: RuleContent[], how: "add" | "replace", unreadText: string | null): void;
  onClose(): void;
}

export function SignDialog({ kind, hasRules, keepsUnread, onTake, onClose }: Props) {
  const { t } = useTranslation("rules");
  const phrases = usePhrases();
  const [text, setText] = useState("");
  const { rules, unread } = readSign(
    text,
    kind === "no_parking" ? { duty: { noParking: true } } : {},
  );
  const taking = (how: "add" | "replace") => ({
    disabled: rules.length === 0 || (unread.length > 0 && !keepsUnread),
    onClick: () => onTake(rules, how, unread.length > 0 ? text.replace(/\s+/g, " ") : null),
  });
  return (
    <Dialog
      title={t("sign.title")}
      about={t("sign.about")}
      typedIn={text !== ""}
      onClose={onClose}
      actions={
        <>
          {hasRules && <Button {...taking("replace")}>{t("sign.replace")}</Button>}
          <Button kind="main" {...taking("add")}>
            {t("sign.add")}
          </Button>
        </>
      }
    >
      <Field label={t("sign.text")} hint={t("sign.hint")}>
        <TextArea
          lang="da"
          rows={3}
          maxLength={MAX_SIGN_LENGTH}
          className="font-mono"
          value={text}
          onChange={({ target }) => setText(target.value)}
        />
      </Field>
      {rules.length > 0 && (
        <RuleWordsList label={t("title")} lines={wordsOfRules(phrases, rules, kind)} />
      )}
      {unread.length > 0 && (
        <Notice tone="caution" title={t("sign.unread", { words: unread.join(", ") })}>
          {t(keepsUnread ? "sign.unreadKept" : "sign.unreadRefused")}
        </Notice>
      )}
    </Dialog>
  );
}
