import { readSignpost } from "@kvarter/core";
import { useTranslation } from "react-i18next";
import { NoticeLine } from "@/components/notice";
import { answerQuestion, usePole } from "../../store";

/** Red hours among the words have no field of their own in which to change their colour. */
export function RedHoursLines() {
  const { t } = useTranslation("signs");
  return readSignpost(usePole(), []).plates.flatMap(({ questions }, index) =>
    questions
      .filter(({ kind }) => kind === "red")
      .map((question) => (
        <NoticeLine
          key={`${index} ${question.key}`}
          tone="neutral"
          icon="color-palette-outline"
          text={t(question.answer ? "photo.red" : "photo.notRed", { hours: question.text })}
          onPress={() => answerQuestion({ ...question, index }, !question.answer)}
        />
      )),
  );
}
