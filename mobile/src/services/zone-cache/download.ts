import { ZONE_KINDS, type SyncPage } from "@kvarter/core";
import type { Api } from "../api";
import { RECORD_KINDS, fileRecords } from "./records";
import type { Bookmark, Delivery } from "./shelf";

export class OutOfReach extends Error {}

/** A hotel's sign-in page or a proxy can answer in the server's place. */
function isSyncPage(body: unknown): body is SyncPage {
  const page = body as SyncPage | null;
  const hasIds = (list: unknown) =>
    Array.isArray(list) && list.every((record) => typeof record?.id === "string");
  return (
    typeof page?.catalogueId === "string" &&
    typeof page.next === "string" &&
    typeof page.more === "boolean" &&
    RECORD_KINDS.every((kind) => hasIds(page[kind]) && Array.isArray(page.removed?.[kind])) &&
    hasIds(page.rules) &&
    page.zones.every(({ kind }) => ZONE_KINDS.includes(kind))
  );
}

/** Fetches the page after the bookmark, or the first page if the server no longer knows it. */
export async function downloadPage(
  api: Api,
  from: Bookmark | null,
  first = !from,
): Promise<Delivery> {
  const resumed = first ? null : from;
  const path = resumed ? `/zones?since=${encodeURIComponent(resumed.since)}` : "/zones";
  const { status, body: page } = await api.send({ method: "GET", path }).catch((cause) => {
    throw new OutOfReach("The server did not answer.", { cause });
  });
  const startAgain = () => downloadPage(api, from, true);
  if (resumed && status === 400) return startAgain();
  if (status !== 200 || !isSyncPage(page)) throw new Error("The reply is not a page of zones.");
  if (resumed && page.catalogueId !== resumed.catalogueId) return startAgain();
  if (page.more && page.next === resumed?.since) throw new Error("The pages lead nowhere.");

  const effect = resumed ? (resumed.underWay ?? "update") : "replace";
  return {
    records: fileRecords(page),
    first,
    finish: page.more ? null : effect,
    bookmark: {
      catalogueId: page.catalogueId,
      since: page.next,
      complete: Boolean(from?.complete) || !page.more,
      underWay: page.more ? effect : null,
      zones: page.more ? (resumed?.zones ?? 0) + page.zones.length : 0,
    },
  };
}
