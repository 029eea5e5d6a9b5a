import { strToU8, zipSync } from "fflate";

const RELATIONS = "http://schemas.openxmlformats.org/officeDocument/2006/relationships";

function cellXml(value, column, row) {
  const address = `r="${String.fromCharCode(65 + column)}${row}"`;
  if (typeof value === "number") return `<c ${address}><v>${value}</v></c>`;
  return `<c ${address} t="inlineStr"><is><t>${value}</t></is></c>`;
}

const rowsXml = (rows) =>
  rows
    .map((cells, at) => cells.map((value, column) => cellXml(value, column, at + 1)).join(""))
    .map((cells, at) => `<row r="${at + 1}">${cells}</row>`)
    .join("");

/** An .xlsx file. Each worksheet is rows of values, or their XML. */
export function workbookOf(worksheets) {
  const sheets = Object.entries(worksheets);
  const each = (xml) => sheets.map(([name], n) => xml(name, n)).join("");
  const files = {
    "xl/workbook.xml": `<workbook xmlns:r="${RELATIONS}"><sheets>${each((name, n) => `<sheet name="${name}" sheetId="${n + 1}" r:id="r${n}"/>`)}</sheets></workbook>`,
    "xl/_rels/workbook.xml.rels": `<Relationships>${each((_, n) => `<Relationship Id="r${n}" Type="${RELATIONS}/worksheet" Target="worksheets/sheet${n}.xml"/>`)}</Relationships>`,
  };
  sheets.forEach(([, rows], n) => {
    const xml = typeof rows === "string" ? rows : rowsXml(rows);
    files[`xl/worksheets/sheet${n}.xml`] = `<worksheet><sheetData>${xml}</sheetData></worksheet>`;
  });
  const entries = Object.entries(files).map(([name, xml]) => [name, strToU8(xml)]);
  return Buffer.from(zipSync(Object.fromEntries(entries), { level: 1 }));
}
