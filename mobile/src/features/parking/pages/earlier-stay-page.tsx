import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, RoundButton } from "@/components/button";
import { Card } from "@/components/card";
import { QuestionDialog } from "@/components/overlay";
import { Page } from "@/components/page";
import { Section } from "@/components/section";
import { Column } from "@/components/stack";
import { Text } from "@/components/text";
import { toast } from "@/components/toast";
import type { PageProps } from "@/navigation/routes";
import { shareText } from "@/services/share";
import { MiniMap } from "@/shared/map/mini-map";
import { placePin } from "@/state/focus";
import { deleteEarlierStay } from "@/state/stay/actions";
import { RecordLines } from "../components/record-lines";
import { useStayRecord } from "../hooks/use-stay-record";

export function EarlierStayPage({ route, navigation }: PageProps<"EarlierStay">) {
  const { t } = useTranslation("parking");
  const [deleting, setDeleting] = useState(false);
  const { session } = route.params;
  const { name, date, summary, details, terms, remarks } = useStayRecord(session);
  const facts = [...summary, ...details];

  async function share() {
    const inLines = (lines: typeof facts) => lines.map(({ label, value }) => `${label}: ${value}`);
    const position = `${session.lat.toFixed(6)}, ${session.lng.toFixed(6)}`;
    const parts = [
      [name, date, position],
      inLines(facts),
      terms.length > 0 ? [t("earlier.terms"), ...inLines(terms)] : [],
      [remarks],
    ];
    const paragraphs = parts.map((lines) => lines.join("\n")).filter(Boolean);
    const outcome = await shareText(paragraphs.join("\n\n"));
    if (outcome === "copied") toast({ tone: "good", title: t("copied") });
    if (outcome === "failed") toast({ tone: "bad", title: t("notCopied") });
  }

  function showOnMap() {
    placePin(session);
    navigation.popTo("Tabs", { screen: "Map" });
  }

  function remove() {
    deleteEarlierStay(route.params);
    navigation.goBack();
  }

  return (
    <Page
      back
      overline={date}
      title={name}
      aside={
        <RoundButton
          icon="trash-outline"
          ink="bad"
          label={t("earlier.delete.button")}
          onPress={() => setDeleting(true)}
        />
      }
      dock={
        <>
          <Button fill look="soft" label={t("earlier.showOnMap")} onPress={showOnMap} />
          <Button fill icon="share-outline" label={t("earlier.share")} onPress={share} />
        </>
      }
    >
      <Column>
        <Card>
          <RecordLines lines={facts} />
        </Card>
        {terms.length > 0 && (
          <Card>
            <Section overline={t("earlier.terms")}>
              <RecordLines lines={terms} />
            </Section>
          </Card>
        )}
        <MiniMap spot={session} />
        <Text variant="note" ink="quiet">
          {remarks}
        </Text>
        {deleting && (
          <QuestionDialog
            destructive
            title={t("earlier.delete.title")}
            text={t("earlier.delete.text")}
            confirmLabel={t("earlier.delete.confirm")}
            onConfirm={remove}
            onClose={() => setDeleting(false)}
          />
        )}
      </Column>
    </Page>
  );
}
