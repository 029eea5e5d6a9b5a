import { once } from "node:events";
import type { Server } from "node:http";

export const GRACE_MS = 10_000;

/**
 * Returns a way to close that waits for the requests under way and for nothing else. Node's own
 * would also wait for the spare connections that browsers open and never use.
 */
export function gracefulClose(server: Server) {
  let underWay = 0;
  function hangUpIfClosing() {
    if (server.listening) return;
    if (underWay === 0) server.closeAllConnections();
    else server.closeIdleConnections();
  }
  server.on("request", (_request, response) => {
    underWay++;
    response.on("close", () => {
      underWay--;
      hangUpIfClosing();
    });
  });

  return async () => {
    const closed = once(server.close(), "close");
    const deadline = setTimeout(() => server.closeAllConnections(), GRACE_MS);
    hangUpIfClosing();
    await closed;
    clearTimeout(deadline);
  };
}
