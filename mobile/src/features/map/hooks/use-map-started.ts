import { useEffect, useState } from "react";
import { useFocus } from "@/state/focus";
import { showPoint } from "../camera-store";

const LONGEST_WAIT_MS = 800;

/** Starting a map keeps JavaScript busy, so it waits for the first card, unless that is slow. */
export function useMapStarted(): boolean {
  const answered = useFocus(({ fix, search }) => fix !== null || search !== "searching");
  const [started, setStarted] = useState(false);
  useEffect(() => {
    if (started) return;
    function start() {
      const { fix } = useFocus.getState();
      if (fix) showPoint(fix);
      setStarted(true);
    }
    const timer = setTimeout(start, answered ? 0 : LONGEST_WAIT_MS);
    return () => clearTimeout(timer);
  }, [answered, started]);
  return started;
}
