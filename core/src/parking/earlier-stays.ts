import type { ParkingSession } from "../model/driver.ts";
import { isFarFrom } from "./one-stay.ts";

export interface EarlierStay {
  session: ParkingSession;
  /** With those of the sessions that it carried on. */
  ids: string[];
}

/** Parking again without having left, and undoing "I've left", each start a session for the same stay. */
function carriesOn(newer: ParkingSession, older: ParkingSession): boolean {
  const arrival = Date.parse(newer.startedAt);
  const lastSeen = Date.parse(older.endedAt ?? older.startedAt);
  return !isFarFrom(newer, older) && (arrival < lastSeen || newer.startedAt === older.startedAt);
}

/** The stays that are over, newest first, and each of them once. */
export function earlierStays(
  ended: readonly ParkingSession[],
  running: ParkingSession | null,
): EarlierStay[] {
  const stays: EarlierStay[] = running ? [{ session: running, ids: [] }] : [];
  for (const session of ended) {
    const newer = stays.at(-1);
    if (newer && carriesOn(newer.session, session)) newer.ids.push(session.id);
    else stays.push({ session, ids: [session.id] });
  }
  return stays.filter(({ session }) => session !== running);
}
