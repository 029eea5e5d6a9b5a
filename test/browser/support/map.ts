/** The MapLibre map on screen. The app does not expose it, so it is found through React's tree. */
export function findMap(page) {
  return page.waitForFunction(() => {
    const element = [...document.querySelectorAll(".maplibregl-map")].findLast(
      (map) => map.checkVisibility() && !map.closest("[aria-hidden=true]"),
    );
    const fiber = element?.[Object.keys(element).find((key) => key.startsWith("__reactFiber"))];
    for (let hook = fiber?.return.memoizedState; hook; hook = hook.next) {
      const map = hook.memoizedState?.current?.map?.getMap();
      if (map?.getSource("zones") && !map.isMoving()) return map;
    }
  });
}

/** Drags the map until the coordinate lies on a pixel that nothing covers, and taps it. */
export async function tapMap(page, { lat, lng }) {
  const map = await findMap(page);
  await map.evaluate(
    (map, coordinate) => {
      const canvas = map.getCanvas();
      canvas.scrollIntoView({ block: "nearest" });
      const { left, top, width, height } = canvas.getBoundingClientRect();
      const isFree = ({ x, y }) => document.elementFromPoint(x, y) === canvas;
      const pixel = (x, y) => ({ x: Math.round(left + x), y: Math.round(top + y) });
      const now = map.project(coordinate);
      const column = Array.from({ length: height }, (_, y) => pixel(width / 2, y)).filter(isFree);
      const target = [pixel(now.x, now.y), column[column.length >> 1]].find(isFree);
      map.panBy([now.x + left - target.x, now.y + top - target.y], { animate: false });
      // A car park's sign may appear on the very spot once the map has moved.
      const at = { clientX: target.x, clientY: target.y, bubbles: true };
      for (const type of ["mousedown", "mouseup", "click"]) {
        canvas.dispatchEvent(new MouseEvent(type, at));
      }
    },
    [lng, lat],
  );
}

export async function moveMap(page, { lat, lng }, zoom) {
  const map = await findMap(page);
  await map.evaluate((map, camera) => void map.easeTo(camera), {
    center: [lng, lat],
    zoom,
    offset: [0, -110],
    animate: false,
  });
}

/** Waits until the map has painted at least one zone, and returns the ids of those that it has. */
export async function drawnZones(page, layer = "zones") {
  const ids = await page.waitForFunction(
    ([map, layer]) => {
      const layers = [layer, `${layer}-raised`];
      const features = map.loaded() ? map.queryRenderedFeatures({ layers }) : [];
      const ids = features.map(({ properties }) => properties.key.split("/")[0]);
      return ids.length > 0 && [...new Set(ids)];
    },
    [await findMap(page), layer],
  );
  return ids.jsonValue();
}

export async function expectCard(page, ...texts) {
  const card = page.getByTestId("place-card");
  for (const text of texts) await card.getByText(text, { exact: true }).first().waitFor();
}
