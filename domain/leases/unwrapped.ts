/** Text copied from a PDF breaks in mid-sentence, and here each line would be a paragraph of its own. */
export const unwrapped = (text: string) =>
  text.replace(/(?<=\S[^\n]{50}[^.!?;:\s])[ \t]{0,9}\r?\n[ \t]{0,9}(?=\p{Ll})/gu, ' ');
