// Most wordings cannot match at most words. Their first two letters show it, without compiling them.

const ANY = "*";
const PARTS = /\((?:\?<?[=!:])?|\[[^\]]*\]|\\.|\{[\d,]+\}|[^]/g;

/** One digit stands for all, and a space for a line break too. */
const plain = (letter: string) =>
  letter >= "0" && letter <= "9" ? "0" : letter === "\n" ? " " : letter;

function lettersOf(part: string): string[] {
  if (part.startsWith("\\")) return [{ d: "0", s: " ", n: " ", S: ANY }[part[1]!] ?? part[1]!];
  if (!part.startsWith("[")) return [part === "." ? ANY : plain(part)];
  const listed = part.slice(1, -1);
  return /^\^|\\|.-./.test(listed) ? [ANY] : [...listed].map(plain);
}

export const openingAt = (text: string, from: number) =>
  plain(text.charAt(from)) + plain(text.charAt(from + 1) || " ");

/** Tells whether a match of a pattern may have a given opening. It errs towards yes. */
export function openingTest(source: string): (opening: string) => boolean {
  const parts = source.match(PARTS)!;
  const openings = new Set<string>();
  let at = 0;

  /** Walks a group. It takes and returns the beginnings that are still short of two letters. */
  function walk(starts: string[]): string[] {
    const ends: string[] = [];
    let [before, short] = [starts, starts];
    for (let part = parts[at++]; part && part !== ")"; part = parts[at++]) {
      if (part === "|") {
        ends.push(...short);
        short = starts;
      } else if ("?*+{".includes(part[0]!)) {
        if (part !== "?") for (const start of short) openings.add(start.padEnd(2, ANY));
        if (/^(?:[?*]|\{0)/.test(part)) short = short.concat(before);
      } else {
        before = short;
        if (part === "(" || part === "(?:") short = walk(short);
        else if (part[0] === "(") walk([]);
        else if (short.length > 0 && !["^", "$", "\\b"].includes(part)) short = grown(short, part);
      }
    }
    return [...new Set(ends.concat(short))];
  }

  function grown(starts: string[], part: string): string[] {
    const longer = starts.flatMap((start) => lettersOf(part).map((letter) => start + letter));
    for (const start of longer) if (start.length === 2) openings.add(start);
    return longer.filter((start) => start.length < 2);
  }

  for (const start of walk([""])) openings.add(start.padEnd(2, ANY));
  return (opening) =>
    [opening, opening[0] + ANY, ANY + opening[1], ANY + ANY].some((each) => openings.has(each));
}
