// The whole state layer and the hooks behind each screen, without the cost of drawing them.
import { costSoFar, spotFactsOf, timesOf } from "@kvarter/core";
import { NavigationContainer } from "@react-navigation/native";
import { act } from "@testing-library/react-native";
import { useEffect, useState } from "react";
import { I18nextProvider } from "react-i18next";
import { create } from "zustand";
import { launch } from "@/app/launch";
import { useStayChecklist } from "@/features/checklist/hooks/use-stay-checklist";
import { useCountdown } from "@/features/parking/hooks/use-countdown";
import { useParkingDraft, useParkingPlace } from "@/features/parking/hooks/use-parking-draft";
import { useStayPlace } from "@/features/parking/hooks/use-stay-place";
import { useNow } from "@/hooks/use-now";
import { i18n } from "@/i18n/language";
import { usePlace } from "@/shared/place/use-place";
import { useSession } from "@/state/stay/store";

/** What the card, the checklist, Park here and the session would show, and can do. */
export const screens = {};

const useOpened = create(() => ({ wanted: null, times: 0 }));

/** Opens them afresh, as a driver does. */
export const openScreens = (wanted) =>
  act(async () => useOpened.setState(({ times }) => ({ wanted, times: times + 1 })));

function useShown(shown) {
  useEffect(() => {
    Object.assign(screens, shown);
    return () => Object.keys(shown).forEach((name) => delete screens[name]);
  });
  return null;
}

function AtPlace({ wanted }) {
  const now = useNow();
  const place = usePlace(wanted);
  const parking = useParkingPlace(wanted, now);
  return useShown({
    card: place && spotFactsOf(place, place.placeIndex, now),
    checklist: useStayChecklist(wanted, place, now),
    hasCarLeft: parking.hasCarLeft,
    parkHere: useParkingDraft(parking.place, now),
  });
}

function InSession({ session }) {
  const now = useNow();
  const times = timesOf(session);
  const place = useStayPlace(session);
  const cost = place && costSoFar(place.timeline, times.arrival, now).totalDkk;
  return useShown({ session: { ...times, cost }, strip: useCountdown(session) });
}

export function StayScreens() {
  const [launched, setLaunched] = useState(false);
  const { wanted, times } = useOpened();
  const session = useSession();
  useEffect(() => {
    const running = new AbortController();
    void launch(running.signal).then(() => setLaunched(true));
    return () => running.abort();
  }, []);
  return (
    <I18nextProvider i18n={i18n}>
      <NavigationContainer>
        {launched && wanted && <AtPlace key={times} wanted={wanted} />}
        {launched && session && <InSession session={session} />}
      </NavigationContainer>
    </I18nextProvider>
  );
}
