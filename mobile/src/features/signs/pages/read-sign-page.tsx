import { prepareSignReader } from "@kvarter/core";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { NoticeLine } from "@/components/notice";
import { Page } from "@/components/page";
import { Section } from "@/components/section";
import { Column } from "@/components/stack";
import { TileRow } from "@/components/tile-row";
import { usePhrases } from "@/hooks/use-phrases";
import type { PageProps } from "@/navigation/routes";
import { GeneralRulesLink } from "@/shared/place/general-rules-link";
import { RuleList } from "@/shared/place/rule-list";
import { StatusBadge } from "@/shared/place/status-badge";
import { useReadDate } from "@/shared/sign/use-read-date";
import { KeptNote } from "../components/kept-note";
import { LineByLine } from "../components/line-by-line";
import { CropSheet } from "../components/photo/crop-sheet";
import { PhotoButtons } from "../components/photo/photo-buttons";
import { PhotoDock } from "../components/photo/photo-dock";
import { PhotoPane } from "../components/photo/photo-pane";
import { RedHoursLines } from "../components/photo/red-hours-lines";
import { PlateEditor } from "../components/plate-editor";
import { PoleEditor } from "../components/pole-editor";
import { VerdictCard } from "../components/verdict-card";
import { VerdictDock } from "../components/verdict-dock";
import { usePhotoReader } from "../hooks/use-photo-reader";
import { usePoleSpot } from "../hooks/use-pole-spot";
import { useSignVerdict, type SignVerdict } from "../hooks/use-sign-verdict";
import { clearPole, photoAwaits, usePole, useUnconfirmedPhoto } from "../store";

const STEPS = [
  { name: "pick", icon: "hand-left-outline", tone: "accent" },
  { name: "copy", icon: "create-outline", tone: "info" },
  { name: "answer", icon: "checkmark-circle-outline", tone: "good" },
] as const;

/** By then the page has slid in, and the driver is looking at the pole. */
const OPENING_MS = 500;

export function ReadSignPage({ route, navigation }: PageProps<"ReadSign">) {
  const { t } = useTranslation("signs");
  const { placeName } = usePhrases();
  const { spot, assumed } = usePoleSpot(route.params.spot);
  const { signs, current, photo, earlier } = usePole();
  const readDate = useReadDate();
  const { text, verdict } = useSignVerdict(spot);
  const sign = signs[current];
  const unconfirmed = useUnconfirmedPhoto();
  const reader = usePhotoReader();
  useEffect(() => {
    const timer = setTimeout(prepareSignReader, OPENING_MS);
    return () => clearTimeout(timer);
  }, []);
  const startOver = (
    <Button
      compact
      look="outline"
      icon="refresh-outline"
      label={t("startOver")}
      onPress={clearPole}
    />
  );
  return (
    <Page
      // Comparing starts at the top, where the photo is.
      key={unconfirmed ? "comparing" : "reading"}
      back
      overline={verdict?.place.name ? placeName(verdict.place.name) : t("overline")}
      title={t("title")}
      aside={verdict && <StatusBadge terms={verdict.cardFacts.terms} />}
      dock={
        unconfirmed ? <PhotoDock photo={unconfirmed} /> : verdict && <VerdictDock {...verdict} />
      }
    >
      <Column>
        {assumed && (
          <NoticeLine
            tone="caution"
            icon="location-outline"
            text={t("spotAssumed")}
            onPress={navigation.goBack}
          />
        )}
        {earlier && (
          <NoticeLine
            tone="info"
            icon="bookmark-outline"
            text={t("earlier", { date: readDate(earlier) })}
            onPress={clearPole}
          />
        )}
        {signs.length === 0 && <PhotoButtons {...reader} />}
        {unconfirmed?.blurred && <NoticeLine tone="caution" text={t("photo.blurred")} />}
        <Card flush>
          <PoleEditor
            text={text}
            photo={
              unconfirmed && (
                <PhotoPane photo={unconfirmed} onPress={() => reader.crop(unconfirmed)} />
              )
            }
          />
          {sign && <PlateEditor sign={sign} />}
        </Card>
        {unconfirmed && <RedHoursLines />}
        {unconfirmed && startOver}
        {verdict && <VerdictCard {...verdict} />}
        {verdict && photo && (
          <NoticeLine
            tone="neutral"
            icon="image-outline"
            text={t("photo.compare")}
            onPress={() => photoAwaits("match")}
          />
        )}
        {reader.cropping && <CropSheet {...reader} cropping={reader.cropping} />}
      </Column>
      {signs.length === 0 && (
        <Column gap="lg">
          {STEPS.map(({ name, ...look }) => (
            <TileRow key={name} {...look} {...t(`guide.${name}`, { returnObjects: true })} />
          ))}
        </Column>
      )}
      {verdict && (
        <Section overline={t("lines.title")}>
          {verdict.plates.map((plate, index) => (
            <LineByLine key={index} sign={signs[index]!} plate={plate} index={index} />
          ))}
          {startOver}
        </Section>
      )}
      {verdict &&
        ruleLists(verdict).map(({ key, ruleSet }) => (
          <Section key={key} overline={t(`rules.${key}`)}>
            <RuleList
              ruleSet={ruleSet}
              timeline={verdict.place.timeline}
              at={verdict.cardFacts.at}
            />
          </Section>
        ))}
      <Column>
        {verdict && !assumed && <KeptNote {...verdict} />}
        <GeneralRulesLink />
      </Column>
    </Page>
  );
}

function ruleLists({ ruleSet, place }: SignVerdict) {
  const around = place.timeline.ruleSets.flatMap((each) => (each === ruleSet ? [] : each.rules));
  const lists = [
    { key: "sign", ruleSet },
    { key: "around", ruleSet: { kind: "free", rules: around } },
  ] as const;
  return lists.filter((list) => list.ruleSet.rules.length > 0);
}
