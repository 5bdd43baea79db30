const GAPS: Record<string, string> = {
  ' ~ ': String.raw`\b.{1,60}?(?<![a-z])`,
  ' ~~ ': String.raw`\b.{1,220}?(?<![a-z])`,
};

/**
 * One expression for several ways of saying a thing, matched on whole words of `plainWords` text.
 * Each phrase is a regular expression in which `*` stands for any ending of a word, ` ~ ` for a few words
 * between, and ` ~~ ` for a long stretch. The gaps are bounded, so time grows in step with the text.
 */
export function wording(...phrases: string[]): RegExp {
  const source = phrases
    .join('|')
    .replace(/(?<!\\)\((?!\?)/g, '(?:')
    .replace(/\*/g, '[a-z]*')
    .replace(/ ~~? /g, (gap) => GAPS[gap] ?? gap);
  return new RegExp(String.raw`\b(?:${source})(?![a-z])`);
}
