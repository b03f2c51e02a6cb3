import { deburr, uniq } from 'es-toolkit';

/** Normalised spellings, by whose prefixes a spot is found. */
export interface SearchTerms {
  names: string[];
  /** The name from its second, third or a later word on. */
  nameSuffixes: string[];
  keywords: string[];
}

const MATCH_RANK = { exactName: 0, nameStart: 1, nameWord: 2, keyword: 3, separateWords: 4 };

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

export function buildSearchTerms(name: string, keywords: string[]): SearchTerms {
  const suffixLists = listSpellings(name).map(listWordSuffixes);
  return {
    names: uniq(suffixLists.flatMap((suffixes) => suffixes.slice(0, 1))),
    nameSuffixes: uniq(suffixLists.flatMap((suffixes) => suffixes.slice(1))),
    keywords: uniq(keywords.flatMap(listSpellings).flatMap(listWordSuffixes)),
  };
}

function hasPrefix(terms: string[], prefix: string): boolean {
  return terms.some((term) => term.startsWith(prefix));
}

function hasWord({ names, nameSuffixes, keywords }: SearchTerms, word: string): boolean {
  return hasPrefix(names, word) || hasPrefix(nameSuffixes, word) || hasPrefix(keywords, word);
}

/**
 * A spot matches when a term starts with the joined `words`, or one with each word. The returned
 * function gives a better match a lower rank, and null for none.
 */
export function createMatchRanker(words: string[]): (terms: SearchTerms) => number | null {
  if (words.length === 0) return () => MATCH_RANK.exactName;
  const phrase = words.join('');
  return (terms) => {
    if (terms.names.includes(phrase)) return MATCH_RANK.exactName;
    if (hasPrefix(terms.names, phrase)) return MATCH_RANK.nameStart;
    if (hasPrefix(terms.nameSuffixes, phrase)) return MATCH_RANK.nameWord;
    if (hasPrefix(terms.keywords, phrase)) return MATCH_RANK.keyword;
    const hasEveryWord = words.length > 1 && words.every((word) => hasWord(terms, word));
    return hasEveryWord ? MATCH_RANK.separateWords : null;
  };
}
