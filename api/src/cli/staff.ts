import { staffRecords } from "../repositories/staff.ts";
import { withDatabase } from "./with-database.ts";

export async function addStaff(email: string) {
  const isNew = await withDatabase((db) => staffRecords({ db }).add(email));
  console.log(`${email} is ${isNew ? "now" : "already"} staff.`);
}

export async function removeStaff(email: string) {
  const wasStaff = await withDatabase((db) => staffRecords({ db }).remove(email));
  if (!wasStaff) throw new Error(`${email} is not staff.`);
  console.log(`${email} is no longer staff.`);
}

export async function printStaff() {
  for (const email of await withDatabase((db) => staffRecords({ db }).list())) console.log(email);
}
