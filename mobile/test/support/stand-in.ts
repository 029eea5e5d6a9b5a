// React Native's preset would pick Awilix's ES module for browsers, which Jest cannot load.
jest.mock("awilix", () => require("awilix/lib/awilix.js"));

export { createStandIn } from "../../../test/stand-in";
