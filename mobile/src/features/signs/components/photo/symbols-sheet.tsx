import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { Sheet } from "@/components/overlay";
import { Section } from "@/components/section";
import { usePole } from "../../store";
import { SymbolsPanel } from "../symbols-panel";

export function SymbolsSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation(["signs", "common"]);
  const signs = usePole((pole) => pole.signs);
  return (
    <Sheet
      title={t("parts.symbols")}
      onClose={onClose}
      footer={<Button label={t("common:done")} onPress={onClose} />}
    >
      {signs.map((sign, index) => (
        <Section key={index} overline={t(`faces.${sign.face}.name`)}>
          <SymbolsPanel sign={sign} index={index} />
        </Section>
      ))}
    </Sheet>
  );
}
