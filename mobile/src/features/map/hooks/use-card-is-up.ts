import { useEffect, useState } from "react";
import { useFocus } from "../focus-store";

const LONGEST_WAIT_MS = 800;

/** Starting a map keeps JavaScript busy, so it waits for the first card, unless that is slow. */
export function useCardIsUp(): boolean {
  const answered = useFocus(({ fix, search }) => fix !== null || search !== "searching");
  const [up, setUp] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setUp(true), answered ? 0 : LONGEST_WAIT_MS);
    return () => clearTimeout(timer);
  }, [answered]);
  return up;
}
