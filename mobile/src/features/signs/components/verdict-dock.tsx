import { isOpenQuestion } from "@kvarter/core";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "@/components/icon";
import { Row } from "@/components/stack";
import { Text } from "@/components/text";
import { useKeyboardVisible } from "@/hooks/use-keyboard-visible";
import { usePhrases } from "@/hooks/use-phrases";
import { PlaceActions } from "@/shared/place/place-actions";
import { statusLook } from "@/theme/status-look";
import type { SignVerdict } from "../hooks/use-sign-verdict";
import { answerQuestion, type PoleQuestion } from "../store";
import { QuestionBox } from "./question-box";

/** What the page needs to show one sign, its controls and the verdict's headline at once. */
const ROOM_FOR_ALL = 760;

/**
 * The way on, or the question that stands in its way. Where the verdict card lies out of sight of
 * the controls, its headline stands here.
 */
export function VerdictDock({ cardFacts, place, placeRef, plates, questions }: SignVerdict) {
  const asked = questions.find(isOpenQuestion);
  const { headline, figure, status } = usePhrases().card(cardFacts);
  const typing = useKeyboardVisible();
  const { top, bottom } = useSafeAreaInsets();
  const cramped = useWindowDimensions().height - top - bottom < ROOM_FOR_ALL || plates.length > 1;
  const { icon, tone } = statusLook[status];
  return (
    <>
      {(typing || cramped) && (
        <Row aria-hidden gap="sm" style={styles.gist}>
          <Icon name={icon} ink={tone} />
          <Text variant="small" weight="semibold">
            {headline}
            {figure && cardFacts.figure && "at" in cardFacts.figure && (
              <Text variant="small" ink="quiet">{` · ${figure.caption} ${figure.value}`}</Text>
            )}
          </Text>
        </Row>
      )}
      {/* Each question has buttons of its own, so that a double tap answers only one. */}
      {!typing && asked && <HoursQuestion key={`${asked.index} ${asked.key}`} asked={asked} />}
      {!typing && !asked && <PlaceActions place={placeRef} timeline={place.timeline} />}
    </>
  );
}

function HoursQuestion({ asked }: { asked: PoleQuestion }) {
  const { t } = useTranslation("signs");
  const { kind, text: hours } = asked;
  return (
    <QuestionBox
      question={t(`questions.${kind}.question`, { hours })}
      why={t(`questions.${kind}.why`)}
      no={t(`questions.${kind}.no`)}
      yes={t(`questions.${kind}.yes`)}
      onAnswer={(yes) => answerQuestion(asked, yes)}
    />
  );
}

const styles = StyleSheet.create({ gist: { width: "100%" } });
