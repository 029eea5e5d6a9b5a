import { neighboursOf, paymentZone, type RuledZone } from "@kvarter/core";
import { useTranslation } from "react-i18next";
import { ValueLine } from "@/components/facts";
import { RemarkLine } from "@/components/remark-line";
import { Section } from "@/components/section";
import { Column } from "@/components/stack";
import { Text } from "@/components/text";
import { usePhrases } from "@/hooks/use-phrases";
import type { PageProps } from "@/navigation/routes";
import { GeneralRulesLink } from "@/shared/place/general-rules-link";
import { RuleList } from "@/shared/place/rule-list";
import { usePlace } from "@/shared/place/use-place";
import { useViewedTime } from "@/state/viewed-time";
import { CloseBy } from "../components/close-by";
import { DetailFrame } from "../components/detail-frame";
import { MissingPlace } from "../components/missing-place";
import { HowToPay, SourceLines } from "../components/payment-and-source";

export function ZoneDetailPage({ route }: PageProps<"ZoneDetail">) {
  const { t } = useTranslation(["place", "parking"]);
  const phrases = usePhrases();
  const { at, previewing } = useViewedTime();
  const placeRef = route.params;
  const place = usePlace(placeRef, { anew: previewing });
  const zone = place?.zones[0];
  if (!place || !zone) {
    return <MissingPlace spot={placeRef.spot} title={t("zone.title")} text={t("zone.gone")} />;
  }

  const { sign, zones, timeline } = place;
  const paidZone = paymentZone(zones);
  const neighbours = neighboursOf(place, place.placeIndex, at);
  return (
    <DetailFrame
      placeRef={placeRef}
      place={place}
      title={phrases.placeName(zone.name)}
      overline={
        <>
          {phrases.operatorName(place.operator)}
          {zone.code ? " · " : null}
          <Text variant="overline" weight="mono" ink="quiet">
            {zone.code}
          </Text>
        </>
      }
      howToPay={
        paidZone && (
          <HowToPay operator={place.operators.get(paidZone.operatorId)} code={paidZone.code} />
        )
      }
    >
      {sign && (
        <Section overline={t("parking:yourSign")}>
          <RuleList ruleSet={sign} timeline={timeline} at={at} />
        </Section>
      )}
      {zones.map((each) => (
        <Section
          key={each.id}
          overline={t(each === zone ? "rules.title" : "rules.alsoHere")}
          title={each === zone ? undefined : phrases.placeName(each.name)}
        >
          <RuleList ruleSet={each} timeline={timeline} at={at} />
          {each.note ? <RemarkLine tone="neutral" icon="chatbox-outline" text={each.note} /> : null}
        </Section>
      ))}
      {neighbours.length > 0 && <CloseBy neighbours={neighbours} at={at} />}
      <Section overline={t("about.kerb")}>
        <Text variant="small" ink="second">
          {t("about.kerbNote")}
        </Text>
        <GeneralRulesLink />
      </Section>
      {zones.map((each) => (
        <ZoneOrigin key={each.id} zone={each} />
      ))}
    </DetailFrame>
  );
}

function ZoneOrigin({ zone }: { zone: RuledZone }) {
  const { t } = useTranslation("place");
  const phrases = usePhrases();
  const { id, code, name, municipality, source, accuracyMeters } = zone;
  return (
    <Section overline={t("about.title", { name: phrases.placeName(name) })}>
      <Column gap="none">
        <ValueLine label={t("about.municipality")} value={municipality} />
        {source && <SourceLines source={source} />}
        {accuracyMeters ? (
          <ValueLine
            label={t("about.outline")}
            value={t("about.approximate", { distance: phrases.distance(accuracyMeters) })}
          />
        ) : null}
        {!code && <ValueLine mono label={t("about.id")} value={id} />}
      </Column>
    </Section>
  );
}
