import { REPORT_WORDS_MAX, saysNothing } from "@kvarter/core";
import { usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useRef, useState, type ComponentRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type TextInput } from "react-native";
import { Button } from "@/components/button";
import { RemarkLine } from "@/components/remark-line";
import { QuestionDialog } from "@/components/overlay";
import { Page } from "@/components/page";
import { Section } from "@/components/section";
import { Outcome } from "@/components/states";
import { Text } from "@/components/text";
import { TextField } from "@/components/text-field";
import type { PageProps } from "@/navigation/routes";
import { useWriteQueue } from "@/services/write-queue";
import { MiniMap } from "@/shared/map/mini-map";
import { sendReport, useReportProgress } from "@/state/reports";
import { space } from "@/theme/tokens";
import { PoleSummary } from "../components/pole-summary";

const LOOKS = {
  sending: { tone: "accent", icon: "paper-plane-outline" },
  sent: { tone: "good", icon: "checkmark-circle-outline" },
  offline: { tone: "info", icon: "cloud-offline-outline" },
  postponed: { tone: "info", icon: "time-outline" },
  refused: { tone: "bad", icon: "alert-circle-outline" },
} as const;

function Receipt({ id, onDone, onReopen }: { id: string; onDone(): void; onReopen(): void }) {
  const { t } = useTranslation("reports");
  const progress = useReportProgress(id);
  const refused = progress === "refused";
  return (
    <Page
      back
      overline={t("overline")}
      title={t("yours")}
      dock={
        <Button fill label={t(refused ? "reopen" : "done")} onPress={refused ? onReopen : onDone} />
      }
    >
      <Outcome {...LOOKS[progress]} {...t(`progress.${progress}`, { returnObjects: true })} />
    </Page>
  );
}

export function ReportPage({ route, navigation }: PageProps<"Report">) {
  const { t } = useTranslation(["reports", "parking"]);
  const entered = route.params.pole ?? null;
  const [spot, setSpot] = useState(route.params.spot);
  const [pole, setPole] = useState(entered);
  const [words, setWords] = useState("");
  const [tried, setTried] = useState(false);
  const [sentId, setSentId] = useState<string | null>(null);
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  const input = useRef<ComponentRef<typeof TextInput>>(null);
  const empty = saysNothing({ pole, words });
  usePreventRemove(words.trim() !== "" && !sentId, ({ data }) => setLeaving(data.action));

  function send() {
    setTried(true);
    if (empty) input.current?.focus();
    else setSentId(sendReport({ ...route.params, spot, pole }, words));
  }

  function reopen() {
    useWriteQueue.setState({ refused: null });
    setSentId(null);
  }

  if (sentId) return <Receipt id={sentId} onDone={navigation.goBack} onReopen={reopen} />;
  return (
    <Page
      back
      overline={t("overline")}
      title={t("title")}
      dock={<Button fill icon="paper-plane-outline" label={t("send")} onPress={send} />}
    >
      <>
        <TextField
          ref={input}
          multiline
          label={t(pole ? "words.more" : "words.label")}
          placeholder={t(pole ? "words.moreExample" : "words.example")}
          hint={
            words ? t("words.count", { used: words.length, most: REPORT_WORDS_MAX }) : undefined
          }
          error={tried && empty ? t("words.missing") : undefined}
          maxLength={REPORT_WORDS_MAX}
          value={words}
          onChangeText={setWords}
          style={styles.words}
        />
        <RemarkLine tone="neutral" icon="eye-off-outline" text={t("anonymous")} />
        {leaving && (
          <QuestionDialog
            destructive
            title={t("discard.question")}
            text={t("discard.text")}
            cancelLabel={t("discard.stay")}
            confirmLabel={t("discard.confirm")}
            onConfirm={() => navigation.dispatch(leaving)}
            onClose={() => setLeaving(null)}
          />
        )}
      </>
      {entered && (
        <Section
          overline={t("parking:yourSign")}
          aside={
            <Button
              look="plain"
              label={t(pole ? "leaveOut" : "include")}
              onPress={() => setPole(pole ? null : entered)}
              style={styles.aside}
            />
          }
        >
          {pole ? (
            <PoleSummary pole={pole} spot={spot} />
          ) : (
            <Text variant="small" ink="quiet">
              {t("leftOut")}
            </Text>
          )}
        </Section>
      )}
      <Section
        overline={t("where")}
        aside={
          <Text variant="note" ink="quiet">
            {t("moveSpot")}
          </Text>
        }
      >
        <MiniMap spot={spot} onMove={setSpot} />
      </Section>
    </Page>
  );
}

const styles = StyleSheet.create({
  words: { minHeight: 96, textAlignVertical: "top" },
  // Its target reaches into the gaps around it.
  aside: { margin: -space.md },
});
