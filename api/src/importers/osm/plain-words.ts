const SUBJECTS: Record<string, string> = {
  maxstay: "limit",
  fee: "fee",
  charge: "fee",
  restriction: "restriction",
};

function valueInWords(key: string, value: string): string {
  const subject = SUBJECTS[key] ?? "access";
  if (value === "yes") return subject;
  if (value === "no" || value === "none") return `no ${subject}`;
  if (key === "maxstay") return `max ${value}`;
  return subject === "access" ? `access ${value}` : value;
}

/** Drivers read what was not understood, so `maxstay=no @ (SH)` becomes "no limit (SH)". */
export function inPlainWords(key: string, text: string): string {
  const [value = "", ...conditions] = text.replaceAll("_", " ").split(/ ?@ ?/);
  const bracketed = conditions.map((it) => (it.startsWith("(") ? it : `(${it})`));
  return [valueInWords(key, value), ...bracketed].join(" ");
}
