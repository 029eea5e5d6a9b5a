import { once } from "node:events";
import { createServer } from "node:http";

/**
 * A stand-in for Copenhagen's WFS on loopback. `layers` maps a name such as `p_zoner_kbh` to its
 * features. Set `tamper(page, response)` to send another page, or to answer by hand and return nothing.
 */
export async function startMockPublisher(layers = {}) {
  const server = createServer((request, response) => {
    const query = Object.fromEntries(new URL(request.url, publisher.url).searchParams);
    publisher.queries.push(query);
    const all = publisher.layers[query.typeName.replace("k101:", "")] ?? [];
    const features = all.slice(Number(query.startIndex)).slice(0, Number(query.maxFeatures));
    const page = publisher.tamper(
      { type: "FeatureCollection", features, totalFeatures: all.length },
      response,
    );
    if (page) response.end(JSON.stringify(page));
  }).listen(0, "127.0.0.1");
  await once(server, "listening");

  const publisher = {
    url: `http://127.0.0.1:${server.address().port}/ows`,
    layers,
    queries: [],
    tamper: (page) => page,
    /** Answers no more. The set holds the requests whose callers are still waiting. */
    hang() {
      const waiting = new Set();
      publisher.tamper = (_, response) => {
        waiting.add(response.on("close", () => waiting.delete(response)));
      };
      return waiting;
    },
    close: () => server.close().closeAllConnections(),
  };
  return publisher;
}
