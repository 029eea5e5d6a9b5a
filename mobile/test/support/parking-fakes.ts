jest.mock("expo-notifications", () => require("./fake-notifications").library);

beforeEach(() => require("./fake-notifications").resetNotifications());
