type Part = string | false | null | undefined;

export function capitalised(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function nonEmpty(parts: readonly Part[]): string[] {
  return parts.filter((part): part is string => Boolean(part));
}

/** "No charge · set disc to 10:15". Empty if no part is present. */
export function joinWithDots(...parts: Part[]): string {
  return capitalised(nonEmpty(parts).join(" · "));
}

/** "a, b and c". Hermes has no Intl.ListFormat. */
export function joinWithAnd(items: readonly string[], and: string): string {
  return nonEmpty([items.slice(0, -1).join(", "), items.at(-1)]).join(` ${and} `);
}
