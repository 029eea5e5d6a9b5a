// Jest loads and warms up React Native and the app anew for each file, which costs more than the
// tests do. A whole run therefore goes through this one file.
import { readdirSync } from "node:fs";
import { basename } from "node:path";

const files = readdirSync(__dirname).filter(
  (file) => /\.test\.tsx?$/.test(file) && file !== basename(__filename),
);

describe.each(files)("%s", (file) => void require(`./${file}`));
