import { cutBefore } from "./phrases.ts";
import { isBreak, type Token } from "./token.ts";

/** Something that the text leaves open, and that a driver can see on the sign. */
export interface SignQuestion {
  /** Are these hours red? Do these brackets mean Saturday? Do these hours stand above the exception? */
  kind: "red" | "saturday" | "hours_above";
  /** The hours that it is about. */
  text: string;
  /** Its place in `SignAnswers`. An answer does not outlive a change to its hours. */
  key: string;
  answer: boolean | undefined;
}

export type SignAnswers = Record<string, boolean | undefined>;

export function question(
  kind: SignQuestion["kind"],
  text: string,
  answers: SignAnswers = {},
): SignQuestion {
  const key = `${kind} ${text}`;
  return { kind, text, key, answer: answers[key] };
}

/** Gathers what could not be settled while a text is read. */
export function doubtsAbout(text: string, answers?: SignAnswers) {
  const doubted = Array<boolean>(text.length).fill(false);
  const questions = new Map<string, SignQuestion>();
  const textOf = (run: readonly Token[]) => text.slice(run[0]!.from, run.at(-1)!.to).trim();
  const isUnread = (token: Token) => doubted[token.from]!;

  function markUnread(tokens: readonly Token[]) {
    for (const token of tokens) if (!isBreak(token)) doubted.fill(true, token.from, token.to);
  }

  return {
    textOf,
    markUnread,
    isUnread,
    /** The driver's answer. Until there is one, the hours are unread. */
    ask(kind: SignQuestion["kind"], hours: readonly Token[]) {
      const asked = question(kind, textOf(hours).replaceAll("\n", " "), answers);
      questions.set(asked.key, asked);
      if (asked.answer === undefined) markUnread(hours);
      return asked.answer;
    },
    questions: () => [...questions.values()],
    unreadRuns: (words: Token[]) =>
      cutBefore(words, (word, previous) => isUnread(word) !== isUnread(previous)).filter((run) =>
        isUnread(run[0]!),
      ),
  };
}

export type Doubts = ReturnType<typeof doubtsAbout>;
export type MarkUnread = Doubts["markUnread"];
