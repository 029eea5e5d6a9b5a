type Part = string | false | null | undefined;

export function capitalised(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function present(parts: readonly Part[]): string[] {
  return parts.filter((part): part is string => Boolean(part));
}

/** "No charge · set disc to 10:15". Empty if no part is present. */
export function dotted(...parts: Part[]): string {
  return capitalised(present(parts).join(" · "));
}

/** "a, b and c". Hermes has no Intl.ListFormat. */
export function listed(items: readonly string[], and: string): string {
  return present([items.slice(0, -1).join(", "), items.at(-1)]).join(` ${and} `);
}
