import { expect, onTestFinished, test, vi } from "vitest";
import { startMockPublisher } from "../../../test/support/mock-publisher.ts";
import { copenhagenZones } from "../../../test/support/publisher-files.ts";
import { withWarmThread } from "../../src/services/imports/warm-threads.ts";
import { effects, importer } from "../support/importing.ts";

const nextThread = () => withWarmThread(async (thread) => thread);

const zonesOf = async ({ deps }) =>
  JSON.parse(await (await deps.importThreads.run("catalogueExport")).text()).zones;

test("a caller who hangs up after their job does not cancel the thread's next", async () => {
  const publisher = await startMockPublisher({ p_zoner_kbh: copenhagenZones() });
  onTestFinished(publisher.close);
  const { deps } = await importer("SQLite", { env: { COPENHAGEN_WFS_URL: publisher.url } });
  const caller = new AbortController();
  await deps.importThreads.run("carParkExport", undefined, caller.signal);

  publisher.tamper = (page) => (caller.abort(), page);
  const request = { source: "copenhagen-zones", actor: "test" };
  expect(effects(await deps.importThreads.run("import", request))).toEqual({ added: 6 });
});

test("a thread serves one database after another, until it has grown large", async () => {
  const [filled, empty] = [await importer(), await importer()];
  await filled.run("copenhagen-zones", copenhagenZones());
  expect(await zonesOf(filled)).toHaveLength(6);
  expect(await zonesOf(empty)).toEqual([]);

  const thread = await nextThread();
  const heap = { total_heap_size: 500e6, external_memory: 0 };
  vi.spyOn(thread, "getHeapStatistics").mockResolvedValue(heap);
  const ended = vi.fn();
  thread.on("exit", ended);
  expect(await nextThread()).toBe(thread);
  expect(ended).toHaveBeenCalled();
});
