import { deburr, sortBy, uniqBy } from 'es-toolkit';

/** Where a term comes from. A lower value ranks a match higher. */
export const TERM_PRIORITY = { nameStart: 1, nameWord: 2, keyword: 3 } as const;

export interface SearchTerm {
  term: string;
  priority: number;
}

/** How German and Danish letters are typed on a keyboard that lacks them. */
const DIGRAPHS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', ø: 'oe', å: 'aa' };

/** Returns the words of `text` without case, accents or punctuation. `%` and `_` stay as text. */
export function splitSearchWords(text: string): string[] {
  const foldedText = deburr(text.normalize('NFKD').toLowerCase()).replaceAll('ς', 'σ');
  return foldedText.match(/[\p{L}\p{N}%_]+/gu) ?? [];
}

function listSpellings(phrase: string): string[] {
  const lowerCasePhrase = phrase.normalize().toLowerCase();
  return [
    lowerCasePhrase,
    lowerCasePhrase.replaceAll(/\p{L}/gu, (letter) => DIGRAPHS[letter] ?? letter),
    // Transliterations disagree about double letters: Vassiliki and Vasiliki.
    lowerCasePhrase.replaceAll(/(\p{L})\1/gu, '$1'),
  ];
}

/** "St. Peter-Ording" gives "stpeterording", "peterording" and "ording". */
function listWordSuffixes(phrase: string): string[] {
  return splitSearchWords(phrase).map((_word, index, words) => words.slice(index).join(''));
}

/** Returns the terms by whose prefixes a spot is found, each once with its best priority. */
export function buildSearchTerms(name: string, keywords: string[]): SearchTerm[] {
  const nameTerms = listSpellings(name).flatMap((spelling) =>
    listWordSuffixes(spelling).map((term, wordIndex) => ({
      term,
      priority: wordIndex === 0 ? TERM_PRIORITY.nameStart : TERM_PRIORITY.nameWord,
    })),
  );
  const keywordTerms = keywords
    .flatMap(listSpellings)
    .flatMap(listWordSuffixes)
    .map((term) => ({ term, priority: TERM_PRIORITY.keyword }));
  return uniqBy(sortBy([...nameTerms, ...keywordTerms], ['priority']), ({ term }) => term);
}
