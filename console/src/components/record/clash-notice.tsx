import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { Notice } from "@/components/notice";
import { fieldName } from "@/i18n/field-name";
import { whoAndWhen } from "@/i18n/who-and-when";
import type { Clash } from "./use-record-form";

const named = (fields: string[]) => ({
  fields: fields.map((field) => fieldName(field).toLowerCase()),
});

export function ClashNotice({ clash, onDiscard }: { clash: Clash; onDiscard(): void }) {
  const { t } = useTranslation("record");
  const stamp = whoAndWhen(clash);
  if (clash.deleted) {
    return (
      <Notice tone="caution" title={t("clash.deleted", stamp)}>
        {t("clash.saveAsNew")}
      </Notice>
    );
  }
  const both = clash.theirFields.filter((field) => clash.myFields.includes(field));
  const theirs = clash.theirFields.filter((field) => !both.includes(field));
  return (
    <Notice
      tone="caution"
      title={t("clash.saved", stamp)}
      action={
        <Button size="small" onClick={onDiscard}>
          {t("clash.discard")}
        </Button>
      }
    >
      {theirs.length > 0 && <p>{t("clash.broughtIn", named(theirs))}</p>}
      {both.length > 0 && <p className="font-semibold">{t("clash.both", named(both))}</p>}
      <p>{t("clash.saveAgain")}</p>
    </Notice>
  );
}
