import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { useState } from "react";
import { TapShield } from "@/components/tap-shield";
import { Touchable } from "@/components/touchable";

function ClosingButton({ afterMs }) {
  const [open, setOpen] = useState(true);
  const close = () => setTimeout(() => setOpen(false), afterMs);
  return (
    <>
      {open && <Touchable aria-label="Close" onPress={close} />}
      <TapShield />
    </>
  );
}

async function isShieldedAfter(ms) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
  return screen.queryByTestId("tap-shield", { includeHiddenElements: true }) !== null;
}

test.each([
  [0, [true, false, false]],
  [300, [true, false, false]],
  [700, [false, false, false]],
])("a button that goes %i ms after its tap costs no tap past 0.4 s", async (afterMs, expected) => {
  await render(<ClosingButton afterMs={afterMs} />);
  await fireEvent.press(screen.getByLabelText("Close"), { nativeEvent: { pageX: 50, pageY: 50 } });
  const seen = [await isShieldedAfter(350), await isShieldedAfter(100), await isShieldedAfter(300)];
  expect(seen).toEqual(expected);
});
