const forbid = (name, from, to) => ({ name, severity: "error", from, to });
const workspaces = (...names) => `^(${names.join("|")})/`;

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
      "only-composition-roots-reach-dev-and-test",
      { path: "^[^/]+/src" },
      { path: [workspaces("dev", "test", "bench"), "^[^/]+/test/", "^mobile/editions/"] },
    ),
    forbid("no-cycles", {}, { circular: true, viaOnly: { dependencyTypesNot: ["type-only"] } }),
  ],
  options: {
    doNotFollow: { path: "node_modules" },
    exclude: { path: "^[^/]+/(dist|\\.expo)/" },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ["exports"],
      conditionNames: ["import", "require", "default"],
    },
  },
};
