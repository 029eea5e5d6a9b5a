import { SYNC_FORMAT, type SyncPage, type SyncSquare } from "@kvarter/core";
import type { Api } from "../api";
import { RECORD_KINDS, recordsToStore } from "./records";
import type { SyncProgress, DownloadedPage } from "./zone-storage";

export class ServerUnreachable extends Error {}

/** A hotel's sign-in page or a proxy can answer in the server's place. */
function holdsRecords(body: SyncPage | SyncSquare | null): boolean {
  const hasIds = (list: unknown) =>
    Array.isArray(list) && list.every((record) => typeof record?.id === "string");
  return (
    body?.format === SYNC_FORMAT &&
    RECORD_KINDS.every((kind) => hasIds(body[kind])) &&
    hasIds(body.rules)
  );
}

function isSyncPage(body: unknown): body is SyncPage {
  const page = body as SyncPage;
  return (
    holdsRecords(page) &&
    typeof page.catalogueId === "string" &&
    typeof page.next === "string" &&
    typeof page.more === "boolean" &&
    RECORD_KINDS.every((kind) => Array.isArray(page.removed?.[kind]))
  );
}

/** Fetches the next page, or the first if the server no longer knows where the phone left off. */
export async function downloadPage(
  api: Api,
  from: SyncProgress | null,
  first = !from,
): Promise<DownloadedPage> {
  const resumed = first ? null : from;
  const since = resumed ? `&since=${encodeURIComponent(resumed.since)}` : "";
  const path = `/zones?format=${SYNC_FORMAT}${since}`;
  const { status, body: page } = await api.send({ method: "GET", path }).catch((cause) => {
    throw new ServerUnreachable("The server did not answer.", { cause });
  });
  const startAgain = () => downloadPage(api, from, true);
  if (resumed && status === 400) return startAgain();
  if (status !== 200 || !isSyncPage(page)) throw new Error("The reply is not a page of zones.");
  if (resumed && page.catalogueId !== resumed.catalogueId) return startAgain();
  if (page.more && page.next === resumed?.since) throw new Error("The pages lead nowhere.");

  const mode = resumed ? (resumed.underWay ?? "update") : "replace";
  return {
    records: await recordsToStore(page),
    first,
    finish: page.more ? null : mode,
    progress: {
      catalogueId: page.catalogueId,
      since: page.next,
      complete: Boolean(from?.complete) || !page.more,
      underWay: page.more ? mode : null,
      zones: page.more
        ? (resumed?.zones ?? 0) + page.zones.length + page.privateCarParks.length
        : 0,
    },
  };
}

export async function downloadSquare(api: Api, name: string) {
  const body = { format: SYNC_FORMAT, square: name };
  const reply = await api.send({ method: "POST", path: "/zones/square", body });
  const square = reply.body as SyncSquare;
  if (reply.status !== 200 || !holdsRecords(square) || typeof square.edition !== "string") {
    throw new Error("The reply is not a square of zones.");
  }
  return { edition: square.edition, records: await recordsToStore(square) };
}
