export { createStandIn } from "../../../test/stand-in";
