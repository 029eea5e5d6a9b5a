import { earlierStays, sessionSchema, type EarlierStay, type ParkingSession } from "@kvarter/core";
import { useMemo } from "react";
import * as v from "valibot";
import { createState } from "@/services/app-state";
import { createStoredState, soundItems } from "@/services/stored-state";
import { useSession } from "./store";

/** More would slow the launch. The rest come with the first sync. */
const MOST_STORED = 20;

const useStored = createStoredState("earlier-stays", {
  fields: { sessions: v.fallback(soundItems(sessionSchema), []) },
});

const useAll = createState<{ sessions: ParkingSession[] | null }>({ sessions: null });

/** Changes the list of the sessions that have ended, which is newest first. */
export function changeEnded(change: (sessions: ParkingSession[]) => ParkingSession[]) {
  const sessions = change(useAll.getState().sessions ?? useStored.getState().sessions);
  useAll.setState({ sessions });
  useStored.setState({ sessions: sessions.slice(0, MOST_STORED) });
}

export function useEarlierStays(): EarlierStay[] {
  const stored = useStored(({ sessions }) => sessions);
  const ended = useAll(({ sessions }) => sessions) ?? stored;
  const running = useSession();
  return useMemo(() => earlierStays(ended, running), [ended, running]);
}
