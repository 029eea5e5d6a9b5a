const forbid = (name, from, to) => ({ name, severity: "error", from, to });
const workspaces = (...names) => `^(${names.join("|")})/`;
const appFolders = (names) => `^mobile/src/(${names.join("|")})/`;

/** From the top down. A folder imports from its own layer and from those below it. */
const APP_LAYERS = [
  ["app"],
  ["features"],
  ["shared"],
  ["state"],
  ["components", "hooks", "i18n", "navigation", "theme"],
  ["services"],
];

const api = (...folders) => `^api/src/(${folders.join("|")})/`;

module.exports = {
  forbidden: [
    forbid(
      "core-stands-alone",
      { path: "^core/src" },
      { path: workspaces("phrasebook", "api", "mobile", "console") },
    ),
    forbid(
      "shared-code-has-no-io",
      { path: "^(core|phrasebook)/src" },
      { dependencyTypes: ["core"] },
    ),
    forbid(
      "parts-meet-only-in-shared-code",
      { path: "^(phrasebook|api|mobile|console)/src" },
      { path: workspaces("api", "mobile", "console"), pathNot: "^$1/" },
    ),
    forbid(
      "only-the-server-loads-wire-schemas",
      { path: "^[^/]+/src", pathNot: "^(api|core/src/wire)/" },
      { path: "^core/src/wire/", dependencyTypesNot: ["type-only"] },
    ),
    forbid(
      "routers-name-only-controllers",
      { path: api("routers") },
      { pathNot: api("routers", "controllers") },
    ),
    forbid(
      "controllers-call-only-services",
      { path: api("controllers") },
      { path: api("http", "routers", "importers", "repositories", "db") },
    ),
    forbid(
      "services-know-no-requests",
      { path: api("services", "importers", "validators") },
      { path: api("http", "routers", "controllers", "cli") },
    ),
    forbid(
      "repositories-know-only-the-database",
      { path: api("repositories") },
      { path: api("[^/]+"), pathNot: api("repositories", "db") },
    ),
    forbid(
      "sql-stays-in-repositories",
      { path: "^api/src", pathNot: api("repositories", "db") },
      { path: "node_modules/kysely/" },
    ),
    forbid(
      "only-composition-roots-reach-dev-and-test",
      { path: "^[^/]+/src" },
      { path: [workspaces("dev", "test", "bench"), "^[^/]+/test/", "^mobile/editions/"] },
    ),
    ...APP_LAYERS.map((layer, depth) =>
      forbid(
        "app-imports-run-downwards",
        { path: appFolders(layer) },
        { path: "^mobile/src/", pathNot: appFolders(APP_LAYERS.slice(depth).flat()) },
      ),
    ),
    forbid(
      "no-feature-imports-another",
      { path: "^mobile/src/features/([^/]+)/" },
      { path: "^mobile/src/features/", pathNot: "^mobile/src/features/$1/" },
    ),
    // No other rule sees an import that is not resolved.
    forbid("aliases-resolve", {}, { path: "^@/", couldNotResolve: true }),
    forbid("no-cycles", {}, { circular: true, viaOnly: { dependencyTypesNot: ["type-only"] } }),
  ],
  options: {
    doNotFollow: { path: "node_modules" },
    exclude: { path: "^[^/]+/(dist|\\.expo)/" },
    tsPreCompilationDeps: true,
    webpackConfig: { fileName: ".dependency-cruiser.alias.cjs" },
    enhancedResolveOptions: {
      exportsFields: ["exports"],
      conditionNames: ["import", "require", "default"],
    },
  },
};
