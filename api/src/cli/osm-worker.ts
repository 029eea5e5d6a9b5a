import { workerData } from "node:worker_threads";
import { importSource } from "./import.ts";

await importSource("osm", workerData.file, workerData.options);
