/** Rewrites one lower-case word. */
export type WordConverter = (word: string) => string;

export type RewriteRule = [pattern: RegExp, replacement: string];

/**
 * Applies `rules` in order, for spellings that depend on context, and then replaces each remaining
 * letter by `letterTable`, which lists `source:target` pairs separated by spaces.
 */
export function createWordConverter(
  letterTable: string,
  rules: RewriteRule[] = [],
): WordConverter {
  const replacements = new Map(
    letterTable.split(' ').map(pair => [pair[0], pair.slice(2)]),
  );
  return word => {
    const rewritten = rules.reduce(
      (text, [pattern, replacement]) => text.replace(pattern, replacement),
      word,
    );
    return Array.from(
      rewritten,
      letter => replacements.get(letter) ?? letter,
    ).join('');
  };
}
