import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "@/components/text";
import { useKeyboardVisible } from "@/hooks/use-keyboard-visible";
import { photoAwaits, usePole, type PolePhoto } from "../../store";
import { QuestionBox } from "../question-box";
import { SymbolsSheet } from "./symbols-sheet";

const askForMatch = () => photoAwaits("match");

/** Asks for what is not read from a photo, and then whether what was read is right. */
export function PhotoDock({ photo }: { photo: PolePhoto }) {
  const { t } = useTranslation("signs");
  const typing = useKeyboardVisible();
  const [adding, setAdding] = useState(false);
  const faceUnread = usePole(({ signs }) => signs.some((sign) => sign.faceUnread));
  if (typing) {
    return (
      <Text variant="small" weight="semibold" ink="info">
        {t("photo.match.question")}
      </Text>
    );
  }
  if (faceUnread) return <QuestionBox {...t("photo.face", { returnObjects: true })} />;
  return photo.awaits === "symbols" ? (
    <>
      <QuestionBox
        {...t("photo.symbols", { returnObjects: true })}
        onAnswer={(some) => (some ? setAdding(true) : askForMatch())}
      />
      {adding && <SymbolsSheet onClose={askForMatch} />}
    </>
  ) : (
    <QuestionBox
      {...t("photo.match", { returnObjects: true })}
      onAnswer={() => photoAwaits(null)}
    />
  );
}
