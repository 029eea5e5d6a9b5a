import { describe, expect, test } from "vitest";
import { PERSONAL_DATA } from "../src/public-pages/personal-data.ts";
import { clientOf, serverForSuite } from "./support/server.ts";

const PAGES = ["/privacy", "/delete-account"];

/** A new table belongs either here or in PERSONAL_DATA. */
const ABOUT_NOBODY = [
  "backdropLayers",
  "catalogueHead",
  "catalogueListings",
  "catalogueRecords",
  "changeItems",
  "savedSources",
];
const NAMES_A_PERSON = /user|email|actor|author|editor|^subject$/i;

describe("with no operator in the settings", () => {
  const server = serverForSuite();

  test("the privacy page accounts for every table that holds a person's data", async () => {
    const explained = PERSONAL_DATA.flatMap(({ tables }) => tables);
    const tables = await server.deps.db.introspection.getTables();
    const others = tables.filter(({ name }) => !explained.includes(name));
    const advice = "Describe it in api/src/public-pages/personal-data.ts";
    expect(others.map(({ name }) => name).sort(), advice).toEqual(ABOUT_NOBODY.toSorted());
    const personal = others.filter(({ columns }) =>
      columns.some(({ name }) => NAMES_A_PERSON.test(name)),
    );
    expect(personal, advice).toEqual([]);
  });

  test("it states how long tokens, codes and counts are kept", async () => {
    const { body } = await server.anyone.get("/privacy");
    for (const time of ["365 days", "15 minutes", "25 hours"]) {
      expect(body).toContain(`for ${time} at most`);
    }
  });

  test.each([
    ["/privacy", "da-DK,da;q=0.9,en;q=0.8", "Privatlivspolitik"],
    ["/privacy", "de", "Privacy policy"],
    ["/privacy?lang=en", "da", "Privacy policy"],
    ["/delete-account?lang=da", "en", "Sletning af din konto"],
    ["/delete-account?lang=constructor&lang=da&theme=%22%3E", "en", "Deleting your account"],
  ])("%s for a browser in %s is headed %s", async (path, language, title) => {
    const browser = clientOf(server.url, undefined, { "Accept-Language": language });
    const { status, body, headers } = await browser.get(path);
    expect(status).toBe(200);
    expect(body).toContain(`<h1>${title}</h1>`);
    expect(body).toContain('data-theme=""');
    expect(headers.vary).toContain("Accept-Language");
    expect(headers).not.toHaveProperty("set-cookie");
  });

  test.each(PAGES)("%s says that none is named, and invents none", async (path) => {
    const { body } = await server.anyone.get(path);
    expect(body).toContain("has not given their name yet");
    expect(body).not.toMatch(/mailto:|undefined/);
  });

  test("the font comes from this server", async () => {
    const { headers } = await server.anyone.get("/fonts/inter.woff2");
    expect(headers["content-type"]).toBe("font/woff2");
  });
});

describe("with an operator in the settings", () => {
  const server = serverForSuite("SQLite", {
    env: {
      KVARTER_OPERATOR_NAME: "<b>Example</b> & Søn",
      KVARTER_OPERATOR_EMAIL: "data?cc=x@example.com",
      KVARTER_OPERATOR_ADDRESS: '"Example Street" 1',
    },
  });

  test.each(PAGES)("%s names them, as text", async (path) => {
    const { body } = await server.anyone.get(path);
    expect(body).toContain("&lt;b&gt;Example&lt;/b&gt; &amp; Søn");
    expect(body).toContain("&quot;Example Street&quot; 1");
    expect(body).toContain('href="mailto:data%3Fcc%3Dx@example.com"');
    expect(body).not.toContain("has not given their name yet");
  });
});
