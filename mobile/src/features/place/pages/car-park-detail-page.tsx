import type { PrivateCarPark, Terms } from "@kvarter/core";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/card";
import { FactGrid, type Fact } from "@/components/facts";
import { Notice } from "@/components/notice";
import { Section } from "@/components/section";
import { Column } from "@/components/stack";
import { usePhrases } from "@/hooks/use-phrases";
import type { PageProps } from "@/navigation/routes";
import { RuleList } from "@/shared/place/rule-list";
import { usePlace } from "@/shared/place/use-place";
import { useViewedTime } from "@/state/viewed-time";
import { DetailFrame } from "../components/detail-frame";
import { MissingPlace } from "../components/missing-place";
import { HowToPay, SourceLines } from "../components/payment-and-source";

export function CarParkDetailPage({ route }: PageProps<"CarParkDetail">) {
  const { t } = useTranslation("place");
  const phrases = usePhrases();
  const { at, previewing } = useViewedTime();
  const placeRef = route.params;
  const place = usePlace(placeRef, { anew: previewing });
  if (!place?.carPark) {
    return (
      <MissingPlace spot={placeRef.spot} title={t("carPark.title")} text={t("carPark.gone")} />
    );
  }

  const { carPark, operator, timeline } = place;
  return (
    <DetailFrame
      placeRef={placeRef}
      place={place}
      title={carPark.name}
      overline={`${phrases.operatorName(operator)} · ${t("carPark.title")}`}
      lead={<CarParkFacts carPark={carPark} terms={timeline.termsAt(at)} />}
      rules={
        carPark.rules.length > 0 && (
          <Section overline={t("rules.title")}>
            <RuleList ruleSet={timeline.ruleSets[0]!} timeline={timeline} at={at} />
          </Section>
        )
      }
      about={
        <Column>
          <HowToPay operator={operator} />
          {carPark.source && (
            <Card>
              <Section overline={t("about.title", { name: carPark.name })}>
                <Column gap="none">
                  <SourceLines source={carPark.source} />
                </Column>
              </Section>
            </Card>
          )}
          <Notice
            tone="neutral"
            icon="information-circle-outline"
            title={t("carPark.ownTerms")}
            note={t("carPark.ownTermsNote")}
          />
        </Column>
      }
    />
  );
}

function CarParkFacts({ carPark, terms }: { carPark: PrivateCarPark; terms: Terms }) {
  const { t } = useTranslation("place");
  const { names, number, charge } = usePhrases();
  const { entryMethod, openHours, capacity, access } = carPark;
  const fact = (icon: Fact["icon"], label: string, value: string | null): Fact =>
    value ? { icon, label, value } : { icon, label, value: t("notKnown"), ink: "quiet" };
  return (
    <>
      {access === "customers" && (
        <Notice tone="caution" icon="bag-handle-outline" title={names.access.customers} />
      )}
      <FactGrid
        facts={[
          fact("cash-outline", t("carPark.price"), charge(terms)),
          fact("enter-outline", t("carPark.entry"), entryMethod && names.entryMethod[entryMethod]),
          fact("time-outline", t("carPark.hours"), openHours),
          fact("car-outline", t("carPark.capacity"), capacity === null ? null : number(capacity)),
        ]}
      />
    </>
  );
}
