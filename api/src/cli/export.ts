import { catalogueReader } from "../services/catalogue/catalogue-reader.ts";
import { withDatabase } from "./with-database.ts";

/** One record a line, which suits grep and diff. */
export async function printCatalogue() {
  const catalogue = await withDatabase((db) => catalogueReader({ db }).exported());
  const print = (text: string) => process.stdout.write(text);
  Object.entries<object[]>({ ...catalogue }).forEach(([name, records], list) => {
    print(`${list === 0 ? "{" : ","}\n"${name}": [`);
    records.forEach((record, index) =>
      print(`${index === 0 ? "" : ","}\n${JSON.stringify(record)}`),
    );
    print("\n]");
  });
  print("\n}\n");
}
