import { once } from "node:events";
import { get } from "node:http";
import { json } from "node:stream/consumers";
import { expect, onTestFinished, test, vi } from "vitest";
import { onBothDatabases } from "../../../test/support/databases.ts";
import { openContainer } from "../../src/container/container.ts";
import { packedAnswers } from "../../src/services/catalogue/packed-answers.ts";
import { openCatalogue, zone } from "../support/catalogue.ts";

test("an answer is made once, however many ask at a time", async () => {
  const answerTo = packedAnswers(async () => "first");
  const make = vi.fn(async () => 1);
  expect(await Promise.all([answerTo([], make), answerTo([], make)])).toEqual(["1", "1"]);
  await answerTo([], make);
  expect(make).toHaveBeenCalledOnce();
});

test("callers share a reading of the edition, but never one that began before they came", async () => {
  const readings = [];
  const answerTo = packedAnswers(() => new Promise((resolve) => readings.push(resolve)));
  const ask = () => void answerTo([], async () => 1);
  ask();
  ask();
  await expect.poll(() => readings).toHaveLength(1);
  ask();
  await expect.poll(() => readings).toHaveLength(2);
});

test("a failure is not kept", async () => {
  const answerTo = packedAnswers(async () => "first");
  await expect(answerTo([], () => Promise.reject(new Error("Down")))).rejects.toThrow("Down");
  expect(await answerTo([], async () => 1)).toBe("1");
});

test("an answer that a write overtook is not given once that write has been wound back", async () => {
  let edition = "first";
  const answerTo = packedAnswers(async () => edition);
  await answerTo([], async () => (edition = "second"));
  edition = "first";
  expect(await answerTo([], async () => edition)).toBe('"first"');
});

test("past its size, the cache lets go of what was least recently asked for", async () => {
  const answerTo = packedAnswers(async () => "first", 40_000);
  const made = [];
  for (const name of "abacab") await answerTo([name], async () => made.push(name));
  expect(made.join("")).toBe("abcb");
});

onBothDatabases("a kept page", (engine) => {
  test("gives way to what another process writes", async () => {
    const { server, publish } = await openCatalogue(engine);
    const other = await openContainer(server.deps.settings);
    onTestFinished(() => other.dispose());
    for (const name of ["Before", "After"]) {
      await publish([zone("a", { name })]);
      expect(JSON.parse(await other.cradle.syncFeed.page(2)).zones).toMatchObject([{ name }]);
    }
  });

  test("is unpacked for a caller that takes no gzip", async () => {
    const { server, publish } = await openCatalogue(engine);
    await publish([..."abcdef"].map((id) => zone(id)));
    const { body, headers } = await server.anyone.get("/zones");
    expect(headers["content-encoding"]).toBe("gzip");
    const [plain] = await once(get(`${server.url}/zones`), "response");
    expect(await json(plain)).toEqual(body);
  });
});
