import helmet from "helmet";
import type { Settings } from "../settings.ts";

/** All that JSON needs. A page's headers would outweigh the answer to most of a phone's syncs. */
export function basicHeaders({ production }: Settings) {
  return [helmet.xContentTypeOptions(), ...(production ? [helmet.strictTransportSecurity()] : [])];
}

/** The headers that presume TLS are kept for production. */
export function pageHeaders({ production, mapStyleUrl }: Settings) {
  const ours = mapStyleUrl ? ["'self'", new URL(mapStyleUrl).origin] : ["'self'"];
  return helmet({
    strictTransportSecurity: false,
    crossOriginOpenerPolicy: production,
    originAgentCluster: production,
    contentSecurityPolicy: {
      directives: {
        // The zone cache is SQLite compiled to WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        workerSrc: ["'self'", "blob:"],
        // react-native-web and Radix write their styles at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'", "data:"],
        imgSrc: [...ours, "data:", "blob:"],
        connectSrc: ours,
        upgradeInsecureRequests: null,
      },
    },
  });
}
