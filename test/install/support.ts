import { expect, vi } from "vitest";

export const INSTALL_PATIENCE_MS = 20 * 60_000;

/** The text at an address, once a server that is starting has begun to answer. */
export async function answerFrom(url, headers = {}) {
  const response = await vi.waitFor(() => fetch(url, { headers }), {
    timeout: INSTALL_PATIENCE_MS / 2,
    interval: 500,
  });
  expect(response.status).toBe(200);
  return response.text();
}
