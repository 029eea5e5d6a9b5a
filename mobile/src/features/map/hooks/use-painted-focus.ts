import { useEffect, useState } from "react";
import { useFocus } from "../focus-store";

/** The focus as it was in the last frame, so that redrawing the map never holds up the card. */
export function usePaintedFocus() {
  const [focus, setFocus] = useState(useFocus.getState);
  useEffect(() => {
    const catchUp = () => requestAnimationFrame(() => setTimeout(setFocus, 0, useFocus.getState));
    catchUp();
    return useFocus.subscribe(catchUp);
  }, []);
  return focus;
}
