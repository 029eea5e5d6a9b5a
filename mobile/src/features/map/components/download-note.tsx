import type { Spot } from "@kvarter/core";
import { useTranslation } from "react-i18next";
import { Icon } from "@/components/icon";
import { Row } from "@/components/stack";
import { Text } from "@/components/text";
import type { Coverage } from "@/services/zone-cache/zone-cache";
import { useSpotDownload } from "@/state/surroundings";
import { corner, space } from "@/theme/tokens";
import { paletteStyles } from "@/theme/use-palette";

interface DownloadNoteProps {
  /** Of the cells in view. */
  state: Coverage["state"];
  spot: Spot | null;
  top: number;
}

/** Says that zones are missing from the view, since blank ground otherwise means "no data". */
export function DownloadNote({ state, spot, top }: DownloadNoteProps) {
  const { t } = useTranslation("map");
  const styles = useSheet();
  const cardSaysSo = useSpotDownload(spot) !== "complete";
  if (state === "complete" || state === "reading" || cardSaysSo) return null;
  const coming = state === "downloading";
  return (
    <Row gap="sm" style={[styles.note, { top: top + space.sm }]}>
      <Icon
        name={coming ? "cloud-download-outline" : "cloud-offline-outline"}
        size={16}
        ink="second"
      />
      <Text variant="note" weight="medium" ink="second">
        {t(coming ? "zonesComing" : "zonesMissing")}
      </Text>
    </Row>
  );
}

const useSheet = paletteStyles((palette) => ({
  note: {
    position: "absolute",
    alignSelf: "center",
    maxWidth: "90%",
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: corner.control,
    backgroundColor: palette.card,
    pointerEvents: "none",
  },
}));
