import { cellsAround } from "@kvarter/core";
import { useEffect, useState } from "react";
import { afterPaint } from "@/shared/map/after-paint";
import { useFocus } from "@/state/focus";
import { useDownloadState } from "@/state/surroundings";
import { showPoint } from "../camera-store";

const LONGEST_WAIT_MS = 800;

function cellsAtPosition() {
  const { fix } = useFocus.getState();
  return fix ? cellsAround(fix) : [];
}

/** Starting a map keeps JavaScript busy, so it waits for the first card, unless that is slow. */
export function useMapStarted(): boolean {
  const located = useFocus(({ fix, search }) => fix !== null || search !== "searching");
  const answered = useDownloadState(cellsAtPosition) !== "downloading" && located;
  const [started, setStarted] = useState(false);
  useEffect(() => {
    if (started) return;
    function start() {
      const { fix } = useFocus.getState();
      if (fix) showPoint(fix);
      setStarted(true);
    }
    if (answered) return afterPaint(start);
    const timer = setTimeout(start, LONGEST_WAIT_MS);
    return () => clearTimeout(timer);
  }, [answered, started]);
  return started;
}
