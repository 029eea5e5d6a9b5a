import { SYNC_FORMAT, ruleContent, rulesOwnedBy } from "@kvarter/core";
import { expect } from "vitest";
import { serverForTest } from "./server.ts";

export const TOWN = { id: "town", name: "Example Kommune", kind: "municipal", paymentMethods: [] };

export const dayPrice = (pricePerHourDkk, more = {}) =>
  ruleContent({ days: [1, 2, 3, 4, 5], start: "08:00", end: "18:00", pricePerHourDkk, ...more });

export function square(west = 10, south = 56, size = 0.01) {
  const corners = [0, 1, 3, 2, 0].map((n) => [west + size * (n & 1), south + size * (n >> 1)]);
  return { type: "Polygon", coordinates: [corners] };
}

export const zone = (id, more = {}) => ({
  id,
  name: id,
  municipality: "Example",
  kind: "paid",
  operatorId: TOWN.id,
  polygon: square(),
  rules: [dayPrice(20)],
  ...more,
});

export const manyZones = (count, more) =>
  Array.from({ length: count }, (_, n) => zone(`z${n}`, more));

export const carPark = (id, more = {}) => ({
  id,
  name: id,
  location: { lat: 56, lng: 10 },
  operatorId: TOWN.id,
  entryMethod: null,
  pricePerHourDkk: null,
  openHours: null,
  capacity: null,
  rules: [],
  ...more,
});

function catalogueOf(zones, { operators = [TOWN], privateCarParks = [] } = {}) {
  return {
    zones: zones.map(({ rules, ...rest }) => rest),
    rules: zones.flatMap(({ id, rules }) => rulesOwnedBy(id, rules)),
    operators,
    privateCarParks,
  };
}

export async function bodyOf(request) {
  const { status, body } = await request;
  expect(status, JSON.stringify(body)).toBeLessThan(300);
  return body;
}

/** A server of this test's own, with a signed-in editor. */
export async function openCatalogue(engine, options) {
  const server = await serverForTest(engine, options);
  const staff = await server.staff();
  const read = (path) => bodyOf(staff.get(`/staff/${path}`));
  return {
    server,
    staff,
    read,
    whole: () => server.deps.catalogueReader.whole(),
    publish: (zones, { operators, privateCarParks, ...order } = {}) =>
      server.deps.catalogueWriter.applyImport({
        origin: "publisher",
        actor: "importer",
        catalogue: catalogueOf(zones, { operators, privateCarParks }),
        ...order,
      }),
    edit: async (path, fields) =>
      bodyOf(staff.put(`/staff/${path}`, { ...(await read(path)), ...fields })),
    undo: ({ changeId }) => staff.post(`/staff/changes/${changeId}/undo`),
  };
}

export async function reviewAndApply(staff, address, file) {
  const { fingerprint } = await bodyOf(staff.post(address, file));
  const joiner = address.includes("?") ? "&" : "?";
  return bodyOf(staff.post(`${address}${joiner}apply=${fingerprint}`, file));
}

export const zonesSeenBy = async (client) => (await bodyOf(client.get("/zones"))).zones;

const LISTS = ["operators", "zones", "privateCarParks"];

/** Keeps a copy of the catalogue as the app does, and checks each page as it arrives. */
export function syncingPhone(format = SYNC_FORMAT) {
  const phone = {
    ...Object.fromEntries(LISTS.map((list) => [list, new Map()])),
    next: "",
    async takePage(client) {
      const query = new URLSearchParams({ format, since: phone.next });
      const page = await bodyOf(client.get(`/zones?${query}`));
      if (page.catalogueId !== (phone.catalogueId ??= page.catalogueId)) {
        for (const list of LISTS) phone[list].clear();
        return Object.assign(phone, { next: "", catalogueId: null }).takePage(client);
      }
      const rules = Map.groupBy(page.rules, (rule) => rule.zoneId);
      for (const each of page.zones) each.rules = rules.get(each.id) ?? [];
      for (const list of LISTS) {
        for (const record of page[list]) phone[list].set(record.id, record);
        for (const id of page.removed[list]) phone[list].delete(id);
      }
      expect(page.zones.filter((it) => !phone.operators.has(it.operatorId))).toEqual([]);
      phone.next = page.next;
      return page;
    },
    async sync(client) {
      while ((await phone.takePage(client)).more);
    },
  };
  return phone;
}
