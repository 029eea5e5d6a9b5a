const TRANSFORMED = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "@gorhom",
  "@?expo",
  "standard-navigation",
  "flatbush",
  "flatqueue",
  "polylabel",
  "tinyqueue",
];

module.exports = {
  testTimeout: 120_000,
  maxWorkers: "100%",
  projects: ["ios", "android"].map((platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    rootDir: __dirname,
    testMatch: ["<rootDir>/test/**/*.test.{ts,tsx}"],
    resolver: "react-native-reanimated/jest/resolver",
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["phone", "map", "account", "parking"].map(
      (name) => `<rootDir>/test/support/${name}-fakes.ts`,
    ),
    // Looking a global up in Jest's sandbox is slow, and React does it for every element.
    sandboxInjectedGlobals: ["Array", "Error", "Map", "Math", "Number", "Object", "Set", "Symbol"],
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED.join("|")})`],
  })),
};
