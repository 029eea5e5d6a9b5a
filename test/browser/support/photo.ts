import path from "node:path";
import { checkout } from "../../../dev/server/folders.ts";
import { press } from "./product.ts";

/** A P with "15 min.", "8-19", "(9-15)", "0-24" in red, and "Elbiler undtaget". */
export const SAMPLE_POLE = path.join(checkout, "dev/app/sample-picture/sample-pole.jpg");

/** From the empty sign page to the crop. */
export async function choosePhoto(page, file = SAMPLE_POLE) {
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    press(page, "Choose photo"),
  ]);
  await chooser.setFiles(file);
}

export async function dragCorner(page, corner, right, down) {
  const handle = page.getByTestId(`crop-${corner}`);
  await handle.hover();
  const { x, y, width, height } = await handle.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + right, y + height / 2 + down, { steps: 3 });
  await page.mouse.up();
}
