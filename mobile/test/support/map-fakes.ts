jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
}));
jest.mock("expo-sqlite", () => require("./fake-sqlite"));
jest.mock("expo-location", () => require("./fake-location"));
jest.mock("react-native-maps", () => require("./fake-maps"));

beforeEach(() => {
  require("./fake-sqlite").wipeDatabases();
  require("./fake-location").resetLocation();
});
afterAll(() => require("./fake-sqlite").wipeDatabases());
