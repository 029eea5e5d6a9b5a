jest.mock("expo-notifications", () => require("./fake-notifications").library);
jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));

beforeEach(() => require("./fake-notifications").resetNotifications());
