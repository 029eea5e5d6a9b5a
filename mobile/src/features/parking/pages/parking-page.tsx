import { hasJustLeft } from "@kvarter/core";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/card";
import { Page } from "@/components/page";
import { Section } from "@/components/section";
import { EmptyCard } from "@/components/states";
import { TileRow } from "@/components/tile-row";
import { useNow } from "@/hooks/use-now";
import { useEarlierStays } from "@/state/stay/earlier";
import { useParking, useSession, useStay } from "@/state/stay/store";
import { EarlierStays } from "../components/earlier-stays";
import { LeftSummary } from "../components/left-summary";
import { RunningSession } from "../components/running-session";
import { UnremindedStay } from "../components/unreminded-stay";

const STEPS = [
  ["disc", "time-outline"],
  ["countdown", "timer-outline"],
  ["reminder", "notifications-outline"],
] as const;

export function ParkingPage() {
  const session = useSession();
  return session ? <RunningSession key={session.id} session={session} /> : <NoSession />;
}

function NoSession() {
  const { t } = useTranslation("parking");
  const navigation = useNavigation();
  const now = useNow();
  const stay = useStay();
  const left = useParking((parking) => parking.left);
  const earlier = useEarlierStays();
  return (
    <Page title={t("title")}>
      {left && hasJustLeft(left, now) && <LeftSummary left={left} />}
      {stay ? (
        <UnremindedStay stay={stay} now={now} />
      ) : (
        <EmptyCard
          icon="map-outline"
          title={t("empty.title")}
          hint={t("empty.hint")}
          onPress={() => navigation.navigate("Tabs", { screen: "Map" })}
        />
      )}
      {earlier.length > 0 && <EarlierStays stays={earlier} />}
      {earlier.length === 0 && !stay && (
        <Section overline={t("empty.how")}>
          <Card>
            {STEPS.map(([step, icon]) => (
              <TileRow key={step} icon={icon} {...t(`empty.${step}`, { returnObjects: true })} />
            ))}
          </Card>
        </Section>
      )}
    </Page>
  );
}
