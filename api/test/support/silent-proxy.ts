import { once } from "node:events";
import { connect, createServer } from "node:net";
import { onTestFinished } from "vitest";

/** A loopback proxy before a test's PostgreSQL. A silenced connection passes nothing on and never closes. */
export async function silentProxy(databaseUrl) {
  const url = new URL(databaseUrl);
  const database = { host: url.hostname, port: url.port };
  const links = [];
  let passesNew = true;

  const server = createServer({ allowHalfOpen: true }, (caller) => {
    const link = { passes: passesNew, ends: [caller, connect(database)] };
    links.push(link);
    for (const [from, to] of [link.ends, link.ends.toReversed()]) {
      from.on("data", (bytes) => link.passes && to.write(bytes));
      from.on("end", () => link.passes && to.end());
      from.on("error", () => {});
    }
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => {
    server.close();
    for (const socket of links.flatMap(({ ends }) => ends)) socket.destroy();
  });

  url.port = server.address().port;
  return {
    url: url.href,
    silence() {
      passesNew = false;
      for (const link of links) link.passes = false;
    },
    /** Those that went silent stay so. */
    passNewConnections: () => void (passesNew = true),
  };
}
