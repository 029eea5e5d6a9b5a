import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { Card } from "@/components/card";
import { Column } from "@/components/stack";
import { Text } from "@/components/text";
import { onGoogleMap } from "@/services/map-provider";
import { useDataSources } from "../hooks/use-data-sources";

const MAPS = Platform.select<("osm" | "copenhagen" | "towns" | "google" | "apple")[]>({
  web: ["osm", "copenhagen", "towns"],
  default: [onGoogleMap ? "google" : "apple", "towns"],
});

const READERS = Platform.OS === "web" ? (["photos"] as const) : [];

function Credit({ name, note }: { name: string; note: string }) {
  return (
    <Column gap="none">
      <Text variant="small" weight="medium">
        {name}
      </Text>
      {note ? (
        <Text variant="note" ink="quiet">
          {note}
        </Text>
      ) : null}
    </Column>
  );
}

export function DataCredits() {
  const { t } = useTranslation("about");
  const { state, sources } = useDataSources();
  return (
    <Card>
      <Text variant="note" ink="quiet">
        {t(`data.${state}`)}
      </Text>
      {sources.map(({ publisher, licence, inPart }) => (
        <Credit
          key={publisher}
          name={publisher}
          note={licence && inPart ? t("data.inPart", { licence }) : licence}
        />
      ))}
    </Card>
  );
}

export function OtherCredits() {
  const { t } = useTranslation("about");
  return (
    <Card>
      {([...MAPS, "fonts", "icons", ...READERS] as const).map((part) => (
        <Credit key={part} name={t(`credits.${part}.name`)} note={t(`credits.${part}.note`)} />
      ))}
    </Card>
  );
}
