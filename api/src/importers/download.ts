import { MAX_UPLOAD_FEATURES } from "@kvarter/core";
import { compact } from "es-toolkit/array";
import { retry } from "es-toolkit/function";
import { fileRefusal, refuseTooMany } from "./refusals.ts";

export const DOWNLOAD_POLICY = {
  pageSize: 3000,
  timeoutMs: 60_000,
  retries: 3,
  firstPauseMs: 1000,
};

export interface Download {
  /** The publisher's WFS service. */
  address: string;
  policy: typeof DOWNLOAD_POLICY;
  onProgress(message: string): void;
  signal?: AbortSignal;
}

interface Page {
  features: unknown[];
  totalFeatures: number;
  crs?: unknown;
}

function pageIn(text: string): Page {
  if (!text) throw new Error("it answered with nothing");
  if (text.startsWith("<")) {
    const words = text
      .slice(0, 2000)
      .replace(/<[^<>]*>?|\p{Cc}/gu, " ")
      .replace(/\s+/g, " ")
      .trim();
    throw new Error(`it answered with XML instead of GeoJSON ("${words.slice(0, 200)}")`);
  }
  const page: Partial<Page> | null = JSON.parse(text);
  if (Array.isArray(page?.features) && Number.isInteger(page.totalFeatures)) return page as Page;
  throw new Error("its answer is not GeoJSON with a count of the features");
}

class LastingFailure extends Error {}

async function fetchPage(url: URL, timeoutMs: number, cancelled?: AbortSignal): Promise<Page> {
  const signal = AbortSignal.any(compact([AbortSignal.timeout(timeoutMs), cancelled]));
  const response = await fetch(url, { signal });
  const text = await response.text();
  if (response.ok) return pageIn(text.trim());
  const mayPass = response.status >= 500 || [408, 429].includes(response.status);
  throw new (mayPass ? Error : LastingFailure)(`it answered with status ${response.status}`);
}

function causeOf({ name, message }: Error): string {
  if (name === "TimeoutError") return "it did not answer in time";
  if (name === "SyntaxError") return "its answer was cut off or is not JSON";
  return name === "TypeError" ? "the connection failed" : message;
}

/** A whole layer as one FeatureCollection, or a refusal that says what went wrong. */
export async function downloadLayer(layer: string, download: Download) {
  const { address, policy, onProgress, signal } = download;
  const { pageSize, timeoutMs, retries, firstPauseMs } = policy;

  function pageFrom(startIndex: number): Promise<Page> {
    const url = new URL(address);
    url.search = new URLSearchParams({
      service: "WFS",
      version: "1.0.0",
      request: "GetFeature",
      typeName: `k101:${layer}`,
      srsname: "EPSG:4326",
      outputFormat: "application/json",
      maxFeatures: String(pageSize),
      startIndex: String(startIndex),
    }).toString();
    return retry(() => fetchPage(url, timeoutMs, signal), {
      signal,
      retries,
      shouldRetry: (error) => !(error instanceof LastingFailure),
      delay(failedBefore, error) {
        onProgress(`${layer}: ${causeOf(error as Error)}; trying again`);
        return firstPauseMs * 2 ** failedBefore;
      },
    }).catch((error: Error) => {
      throw fileRefusal("no_answer", `The publisher did not deliver ${layer}: ${causeOf(error)}.`);
    });
  }

  // The service cannot sort, so pages may overlap. Only a full count of distinct ids will do.
  const byId = new Map<unknown, unknown>();
  let page: Page;
  let received = 0;
  do {
    page = await pageFrom(received);
    refuseTooMany(page.totalFeatures, MAX_UPLOAD_FEATURES);
    for (const feature of page.features) {
      const { id, properties } = Object(feature);
      byId.set(id ?? properties?.id ?? JSON.stringify(feature), feature);
    }
    received += page.features.length;
    onProgress(`${layer}: ${byId.size} of ${page.totalFeatures}`);
  } while (
    page.features.length > 0 &&
    byId.size < page.totalFeatures &&
    received < 2 * page.totalFeatures
  );

  if (byId.size === 0 || byId.size < page.totalFeatures) {
    throw fileRefusal(
      "partial_download",
      `The publisher sent ${byId.size} of the ${page.totalFeatures} features of ${layer}.`,
    );
  }
  return { type: "FeatureCollection", crs: page.crs, features: [...byId.values()] };
}
