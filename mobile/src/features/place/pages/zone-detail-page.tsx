import { paymentZone, type RuledZone, type Timeline } from "@kvarter/core";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/card";
import { ValueLine } from "@/components/facts";
import { Notice } from "@/components/notice";
import { Section } from "@/components/section";
import { Column } from "@/components/stack";
import { Text } from "@/components/text";
import { usePhrases } from "@/hooks/use-phrases";
import type { PageProps } from "@/navigation/routes";
import { RuleList } from "@/shared/place/rule-list";
import { usePlace } from "@/shared/place/use-place";
import { useViewedTime } from "@/state/viewed-time";
import { DetailFrame } from "../components/detail-frame";
import { MissingPlace } from "../components/missing-place";
import { HowToPay, SourceLines } from "../components/payment-and-source";

export function ZoneDetailPage({ route, navigation }: PageProps<"ZoneDetail">) {
  const { t } = useTranslation(["place", "parking"]);
  const phrases = usePhrases();
  const { at, previewing } = useViewedTime();
  const placeRef = route.params;
  const place = usePlace(placeRef, { anew: previewing });
  const zone = place?.zones[0];
  if (!place || !zone) {
    return <MissingPlace spot={placeRef.spot} title={t("zone.title")} text={t("zone.gone")} />;
  }

  const { vehicle, sign } = place;
  const paidZone = paymentZone(place.zones);
  return (
    <DetailFrame
      placeRef={placeRef}
      place={place}
      title={zone.name}
      facts={vehicle ? t("rules.forVehicle", { name: vehicle.name }) : undefined}
      overline={
        <>
          {phrases.operatorName(place.operator)}
          {" · "}
          <Text variant="overline" weight="mono" ink="quiet">
            {zone.code ?? zone.id}
          </Text>
        </>
      }
      rules={
        <Column gap="xl">
          {sign && (
            <Section overline={t("parking:yourSign")}>
              <RuleList ruleSet={sign} timeline={place.timeline} at={at} />
            </Section>
          )}
          {place.zones.map((each) => (
            <ZoneRules key={each.id} zone={each} timeline={place.timeline} around={each !== zone} />
          ))}
        </Column>
      }
      about={
        <Column>
          {paidZone && (
            <HowToPay operator={place.operators.get(paidZone.operatorId)}>
              {paidZone.code ? (
                <ValueLine mono label={t("about.zoneCode")} value={paidZone.code} />
              ) : null}
            </HowToPay>
          )}
          {place.zones.map((each) => (
            <ZoneOrigin key={each.id} zone={each} />
          ))}
          <Notice
            tone="neutral"
            icon="information-circle-outline"
            title={t("about.kerb")}
            note={t("about.kerbNote")}
            action={{
              label: t("general.title"),
              onPress: () => navigation.navigate("GeneralRules"),
            }}
          />
        </Column>
      }
    />
  );
}

/** `around` marks a larger zone whose rules hold together with those of the one that names the page. */
function ZoneRules({
  zone,
  timeline,
  around,
}: {
  zone: RuledZone;
  timeline: Timeline;
  around: boolean;
}) {
  const { t } = useTranslation("place");
  const { at } = useViewedTime();
  return (
    <Section
      overline={t(around ? "rules.alsoHere" : "rules.title")}
      title={around ? zone.name : undefined}
    >
      <RuleList ruleSet={zone} timeline={timeline} at={at} />
      {zone.note ? (
        <Notice tone="neutral" icon="chatbox-outline" title={t("rules.note")} note={zone.note} />
      ) : null}
    </Section>
  );
}

function ZoneOrigin({ zone: { name, municipality, source, accuracyMeters } }: { zone: RuledZone }) {
  const { t } = useTranslation("place");
  const phrases = usePhrases();
  return (
    <Card>
      <Section overline={t("about.title", { name })}>
        <Column gap="none">
          <ValueLine label={t("about.municipality")} value={municipality} />
          {source && <SourceLines source={source} />}
          {accuracyMeters ? (
            <ValueLine
              label={t("about.outline")}
              value={t("about.approximate", { distance: phrases.distance(accuracyMeters) })}
            />
          ) : null}
        </Column>
      </Section>
    </Card>
  );
}
