import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/card";
import { Page } from "@/components/page";
import { Section } from "@/components/section";
import { EmptyCard } from "@/components/states";
import { TileRow } from "@/components/tile-row";
import { useSession } from "@/state/stay/store";
import { RunningSession } from "../components/running-session";

const STEPS = [
  ["disc", "time-outline"],
  ["countdown", "timer-outline"],
  ["reminder", "notifications-outline"],
] as const;

export function ParkingPage() {
  const session = useSession();
  return session ? <RunningSession key={session.id} session={session} /> : <NotParked />;
}

function NotParked() {
  const { t } = useTranslation("parking");
  const navigation = useNavigation();
  return (
    <Page title={t("title")}>
      <EmptyCard
        icon="map-outline"
        title={t("empty.title")}
        hint={t("empty.hint")}
        onPress={() => navigation.navigate("Tabs", { screen: "Map" })}
      />
      <Section overline={t("empty.how")}>
        <Card>
          {STEPS.map(([step, icon]) => (
            <TileRow key={step} icon={icon} {...t(`empty.${step}`, { returnObjects: true })} />
          ))}
        </Card>
      </Section>
    </Page>
  );
}
