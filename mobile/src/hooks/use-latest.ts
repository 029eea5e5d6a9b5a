import { useLayoutEffect, useRef } from "react";

/** For what is read only on a press, so that its changes do not render the buttons again. */
export function useLatest<Value>(value: Value) {
  const latest = useRef(value);
  useLayoutEffect(() => {
    latest.current = value;
  });
  return latest;
}
