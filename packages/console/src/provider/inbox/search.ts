import { foldForSearch } from '@identity-check/common/typing';

import { fullName } from '../record/names';
import type { OpenedShare } from '../record/opened-share';

// A machine-readable zone drops apostrophes and may write Ü as UE: O'Neil is ONEIL, Müller MUELLER.
const SPELT_OUT: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', å: 'aa', ø: 'oe' };

const spelledOut = (text: string) =>
  text
    .normalize('NFC')
    .toLowerCase()
    .replace(/[äöüåø]/g, (letter) => SPELT_OUT[letter] ?? letter);

const wordsOf = (text: string) => foldForSearch(text).split(' ').filter(Boolean);

/** What a search looks through, worked out once: the matching code and every name. */
export function searchTextOf({ code, record }: OpenedShare): string {
  const names = record ? [record, ...(record.children ?? [])].map(fullName) : [];
  return [code, ...names].map((text) => wordsOf(text).join('')).join(' ');
}

/** The entries that hold every word of `query`, in any order, whatever the case and accents. */
export function search<T extends { searchText: string }>(entries: T[], query: string): T[] {
  const spellings = [...new Set([query.toLowerCase(), spelledOut(query)])].map(wordsOf);
  return entries.filter(({ searchText }) =>
    spellings.some((words) => words.every((word) => searchText.includes(word))),
  );
}
