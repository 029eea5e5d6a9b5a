import { expectText, press } from "./product.ts";

export const cardOn = (page) => page.getByTestId("place-card");

export async function expectTexts(scope, ...texts) {
  for (const text of texts) await expectText(scope, text);
}

/** Taps the card, on its day bar. */
export function openDetail(page) {
  return cardOn(page).getByRole("img").click();
}

/** Chooses a whole hour in the time picker that is open. */
export async function pickTime(page, day, hour) {
  for (const choice of [day, hour, `${hour}:00`]) await press(page, choice, "radio");
}

export async function previewTime(page, day, hour) {
  await press(page, /^(Now|Preview) · \w+ [\d:]+$/);
  await pickTime(page, day, hour);
  await press(page, "Show this time");
}
