import { isSession, type LeftStay, type ParkingSession } from "@kvarter/core";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/card";
import { Pill } from "@/components/choice-pills";
import { RemarkLine } from "@/components/remark-line";
import { TileRow } from "@/components/tile-row";
import { useStayName } from "@/shared/stay/use-place-line";
import { undoLeaving } from "@/state/stay/actions";
import { useEarlierStays } from "@/state/stay/earlier";
import { useStayRecord } from "../hooks/use-stay-record";
import { RecordLines } from "./record-lines";

export function LeftSummary({ left: { stay } }: { left: LeftStay }) {
  const { t } = useTranslation("parking");
  const ended = useEarlierStays().find(({ session }) => isSession(stay) && session.id === stay.id);
  return (
    <Card testID="left-summary" edge="good" aria-live="polite">
      <TileRow
        icon="checkmark-circle-outline"
        tone="good"
        title={t("session.left")}
        note={useStayName(stay)}
      >
        <Pill label={t("session.undo")} onPress={undoLeaving} />
      </TileRow>
      {ended && <Figures session={ended.session} />}
    </Card>
  );
}

function Figures({ session }: { session: ParkingSession }) {
  const { t } = useTranslation("parking");
  const { summary, paid } = useStayRecord(session);
  return (
    <>
      <RecordLines lines={summary} />
      {paid && <RemarkLine tone="info" icon="card-outline" text={t("session.stopPaying")} />}
    </>
  );
}
