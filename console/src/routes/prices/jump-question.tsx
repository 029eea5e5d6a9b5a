import type { PriceJump } from "@kvarter/core";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { Dialog } from "@/components/dialog";
import { Notice } from "@/components/notice";
import { usePhrases } from "@/i18n/language";

interface Props {
  jumps: PriceJump[];
  onConfirm(): void;
  onClose(): void;
}

export function JumpQuestion({ jumps, onConfirm, onClose }: Props) {
  const { t } = useTranslation("prices");
  const { money } = usePhrases();
  const lines = jumps.map(({ from, to }) =>
    from === null
      ? t("jump.new", { to: money(to) })
      : t("jump.from", { from: money(from), to: money(to) }),
  );
  return (
    <Dialog
      title={t("jump.title", { count: jumps.length })}
      about={t("jump.about")}
      closeLabel={t("jump.correct")}
      onClose={onClose}
      actions={
        <Button kind="main" onClick={onConfirm}>
          {t("jump.confirm")}
        </Button>
      }
    >
      {lines.map((line) => (
        <Notice key={line} tone="caution" title={line} />
      ))}
    </Dialog>
  );
}
