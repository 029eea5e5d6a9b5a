// A page served over plain http has no crypto.randomUUID.
export { v4 as newId } from "uuid";
