import type { BackdropLayer, MapTheme } from "../backdrop/style.ts";
import type { Cradle } from "../container/container.ts";
import { ReadyAnswer } from "../http/ready-answer.ts";

export function mapStyle(
  { backdrop, settings }: Cradle,
  { query }: { query: { theme: MapTheme } },
) {
  return settings.mapStyleUrl ? new URL(settings.mapStyleUrl) : backdrop.style(query.theme);
}

export async function mapLayer(
  { backdrop }: Cradle,
  { params }: { params: { layer: BackdropLayer } },
) {
  const geojson = await backdrop.geojsonOf(params.layer);
  return new ReadyAnswer(geojson, { "Cache-Control": "public, max-age=86400" });
}
