import type { Api } from "./api";

const TIMEOUT_MS = 30_000;

export function createHttpApi(serverUrl: string): Api {
  return {
    async send({ method, path, body, token }) {
      const abort = new AbortController();
      const timer = setTimeout(() => abort.abort(), TIMEOUT_MS);
      try {
        const response = await fetch(serverUrl + path, {
          method,
          signal: abort.signal,
          body: body === undefined ? undefined : JSON.stringify(body),
          headers: {
            ...(body !== undefined && { "Content-Type": "application/json" }),
            ...(token && { Authorization: `Bearer ${token}` }),
          },
        });
        const { status } = response;
        // A fault's body can be a proxy's own page. Any other status counts only if it is ours.
        const text = status < 500 && (await response.text());
        return { status, body: text ? JSON.parse(text) : null };
      } finally {
        clearTimeout(timer);
      }
    },
  };
}
