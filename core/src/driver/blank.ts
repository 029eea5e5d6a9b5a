/** White space, characters of no width, the fillers of Hangul, and Braille's empty cell. */
const NOTHING_TO_SEE = /^(?:[\s\p{Cf}\p{Mn}\u2800\u3164\uffa0]|\u115f|\u1160)*$/u;

/** Whether a text shows nothing. `trim` alone leaves a zero-width space. */
export const isBlank = (text: string) => NOTHING_TO_SEE.test(text);
