// Prefix search in users' text, through a `tsvector` column with a GIN index. Words are split here
// and not by PostgreSQL's parser, so that no character of the input has a meaning in the query.
import { MAXIMUM_QUERY_LENGTH, normalizeText } from '@okolo/map-core/search';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { z } from 'zod';

const MAXIMUM_WORD_LENGTH = 40;
const MAXIMUM_QUERY_WORD_COUNT = 8;
const UNSPACED_LETTER_PATTERN = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Thai}]/gu;
/** Trailing signs distinguish C, C++ and C#. */
const WORD_PATTERN = /[\p{L}\p{N}\p{M}]+[+#]*/gu;

export const searchTextSchema = z
  .string()
  .max(MAXIMUM_QUERY_LENGTH)
  .default('');

function listWords(text: string): string[] {
  const words =
    normalizeText(text)
      .replace(UNSPACED_LETTER_PATTERN, ' $& ')
      .match(WORD_PATTERN) ?? [];
  return [
    ...new Set(
      words.map(word => [...word].slice(0, MAXIMUM_WORD_LENGTH).join('')),
    ),
  ];
}

export function createSearchVector(
  texts: (string | null)[],
): RawBuilder<string> {
  return sql`array_to_tsvector(${listWords(texts.join(' '))}::text[])`;
}

/** True when each word of `text` starts a word of `column`, and for a text without words. */
export function matchesWords(
  column: string,
  text: string,
): RawBuilder<SqlBool> {
  const terms = listWords(text)
    .slice(0, MAXIMUM_QUERY_WORD_COUNT)
    .map(word => `'${word}':*`);
  return terms.length > 0
    ? sql`${sql.ref(column)} @@ ${terms.join(' & ')}::tsquery`
    : sql`true`;
}
