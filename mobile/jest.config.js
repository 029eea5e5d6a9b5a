const TRANSFORMED = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "@gorhom",
  "@?expo",
  "awilix",
  "standard-navigation",
  "flatbush",
  "flatqueue",
  "polylabel",
  "tinyqueue",
];

// Looking a global up in Jest's sandbox is slow, and React does it for every element.
const INJECTED = "Array Error JSON Map Math Number Object Reflect Set String Symbol".split(" ");

const FLOW = { syntax: "flow", jsx: true, all: true, enums: true, components: true };

function swc(platform, parser) {
  const transform = {
    react: { runtime: "automatic" },
    useDefineForClassFields: false,
    optimizer: { simplify: false, globals: { envs: { EXPO_OS: `"${platform}"` } } },
  };
  return ["@swc/jest", { inputSourceMap: false, jsc: { parser, transform } }];
}

module.exports = {
  testTimeout: 120_000,
  // On a busy machine, Node takes more than the default half second to free a worker's memory.
  workerGracefulExitTimeout: 10_000,
  filter: require.resolve("./test/support/all-or-named.js"),
  projects: ["ios", "android"].map((platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    rootDir: __dirname,
    testMatch: ["<rootDir>/test/*.test.{ts,tsx}"],
    resolver: "react-native-reanimated/jest/resolver",
    setupFiles: ["<rootDir>/test/support/react-clock.ts", "react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/support/setup.ts"],
    clearMocks: true,
    restoreMocks: true,
    sandboxInjectedGlobals: INJECTED,
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
    // SWC is far faster than the preset's Babel, which is left with our own code for phones, and
    // with react-native-svg's `class Symbol`, which would clash with the injected one.
    transform: {
      "/node_modules/.+(?<!/Symbol)\\.m?js$": swc(platform, FLOW),
      "/(node_modules|api/src|mobile/test)/.+\\.tsx?$": swc(platform),
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED.join("|")})`],
  })),
};
