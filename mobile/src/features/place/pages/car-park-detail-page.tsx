import { UNKNOWN_OPERATOR_ID, nearestTown } from "@kvarter/core";
import { useTranslation } from "react-i18next";
import { Section } from "@/components/section";
import { Column } from "@/components/stack";
import { Text } from "@/components/text";
import { usePhrases } from "@/hooks/use-phrases";
import type { PageProps } from "@/navigation/routes";
import { MiniMap } from "@/shared/map/mini-map";
import { RuleList } from "@/shared/place/rule-list";
import { usePlace } from "@/shared/place/use-place";
import { useViewedTime } from "@/state/viewed-time";
import { CarParkFacts } from "../components/car-park-facts";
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

  const { carPark, timeline } = place;
  const operator = place.operator?.id === UNKNOWN_OPERATOR_ID ? null : place.operator;
  const town = nearestTown(carPark.location)?.name;
  const [title, kind] = [phrases.placeName(carPark.name), t("carPark.title")];
  const overline = [operator?.name ?? (town && t("noData.near", { town })), title !== kind && kind];
  return (
    <DetailFrame
      placeRef={placeRef}
      place={place}
      title={title}
      overline={overline.filter(Boolean).join(" · ")}
      lead={<CarParkFacts carPark={carPark} operator={operator} timeline={timeline} at={at} />}
      howToPay={Boolean(operator?.paymentMethods.length) && <HowToPay operator={operator} />}
    >
      {carPark.rules.length > 0 && (
        <Section overline={t("rules.title")}>
          <RuleList ruleSet={timeline.ruleSets[0]!} timeline={timeline} at={at} />
        </Section>
      )}
      <MiniMap spot={carPark.location} />
      <Section overline={t("carPark.ownTerms")}>
        <Text variant="small" ink="second">
          {t("carPark.ownTermsNote")}
        </Text>
        {carPark.source && (
          <Column gap="none">
            <SourceLines source={carPark.source} />
          </Column>
        )}
      </Section>
    </DetailFrame>
  );
}
