import { MINUTE_MS, nearestKnown } from "@kvarter/core";
import type { ReactNode } from "react";
import { usePhrases } from "@/hooks/use-phrases";
import { useViewedTime } from "@/state/viewed-time";
import { PlaceList, type NearbyProps } from "./place-list";
import { useNearby } from "./use-nearby";

interface NearestKnownProps extends NearbyProps {
  most?: number;
  /** Stands in for as long as there are none. */
  children?: ReactNode;
}

/** For a spot in no zone: the nearest places where a car may be left now. */
export function NearestKnown({ most = 2, children, ...props }: NearestKnownProps) {
  const { placeOnArrival } = usePhrases();
  const { at } = useViewedTime();
  const { places } = useNearby(props.spot, { from: at, until: at + MINUTE_MS });
  if (!places?.length) return children;
  return (
    <PlaceList
      {...props}
      places={nearestKnown(places, most)}
      describe={(place) => {
        const { status } = place.outcome.terms;
        return { ...placeOnArrival(place, at), status: status === "unknown" ? "no_data" : status };
      }}
    />
  );
}
