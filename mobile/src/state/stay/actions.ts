import { sessionAfterSync, storedTimes, visitFrom } from "@kvarter/core";
import type { LatLng, ParkingSession, ParkingTimes, ReminderChoice } from "@kvarter/core";
import { newId } from "@/services/new-id";
import { services } from "@/services/services";
import { queueWrite } from "@/services/write-queue";
import { useParking } from "./store";

interface NewParking extends Pick<
  ParkingSession,
  "userId" | "vehicleId" | "zoneId" | "placeLabel"
> {
  spot: LatLng;
  times: ParkingTimes;
  choice: ReminderChoice;
}

const NOT_PARKED = { session: null, visit: null, ticks: null };

function queueChange({ id }: ParkingSession, body: Partial<ParkingSession>) {
  queueWrite({ method: "PATCH", path: `/sessions/${id}`, body, ifPresent: true });
}

export function park({ userId, spot, times, choice, ...named }: NewParking) {
  const { session: running, newestStart } = useParking.getState();
  // Ended by a write of its own, which holds even if the server refuses the new start.
  if (running) queueChange(running, { state: "ended" });
  // The newest start wins on the server, so a clock that was set back must not make this one old.
  const createdAt = Math.max(services().clock.now(), newestStart + 1);
  const body = {
    id: newId(),
    createdAt: new Date(createdAt).toISOString(),
    lat: spot.lat,
    lng: spot.lng,
    ...named,
    ...storedTimes(times),
    ...choice,
  };
  queueWrite({ method: "POST", path: "/sessions", body });
  useParking.setState({
    session: { ...body, userId, notificationId: null, state: "active" },
    visit: visitFrom(spot, times.arrival),
    newestStart: createdAt,
  });
}

export function changeReminder(session: ParkingSession, choice: ReminderChoice) {
  queueChange(session, choice);
  useParking.setState({ session: { ...session, ...choice } });
}

export function leave(session: ParkingSession) {
  queueChange(session, { state: "ended" });
  useParking.setState(NOT_PARKED);
}

export function forgetParking() {
  useParking.setState({ ...NOT_PARKED, newestStart: 0 });
}

export function receiveSessions(onServer: ParkingSession[]) {
  useParking.setState(({ session: before, visit, newestStart }) => {
    const session = sessionAfterSync(before, onServer);
    const starts = onServer.map(({ createdAt }) => Date.parse(createdAt));
    return {
      session,
      visit: before && before.id !== session?.id ? null : visit,
      newestStart: Math.max(newestStart, ...starts),
    };
  });
}
