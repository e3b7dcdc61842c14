import { normalizeSearchText } from '@domain/common/search-text';
import type { Community } from '@domain/communities/schema';

import type { Database } from '../database/database';

/** How well a term matches a community. Lower ranks are listed first. */
export const TERM_RANKS = { wholeName: 0, nameWords: 1, areaWords: 2, namePrefix: 3, areaPrefix: 4 } as const;

export function splitSearchWords(text: string): string[] {
  return normalizeSearchText(text).split(' ').filter(Boolean);
}

/** Every prefix that starts at a word, without spaces: `upper newton` gives `u` to `uppernewton` and `n` to `newton`. */
function listPrefixes(words: string[]): { term: string; isWholeWords: boolean }[] {
  return words.flatMap((_word, startIndex) => {
    let term = '';
    return words.slice(startIndex).flatMap((word) =>
      [...word].map((character, index, characters) => {
        term += character;
        return { term, isWholeWords: index === characters.length - 1 };
      })
    );
  });
}

/** Stores every prefix in result order, so that a search reads one page of the index however many communities match. */
export function indexCommunity(database: Database, { id: communityId, name, area }: Community): void {
  const nameWords = splitSearchWords(name);

  function insertTerm(term: string, rank: number): void {
    database.execute(
      `INSERT INTO community_search_terms (community_id, term, rank, sort_name)
       VALUES (@communityId, @term, @rank, @sortName)
       ON CONFLICT DO UPDATE SET rank = min(rank, excluded.rank)`,
      { communityId, term, rank, sortName: nameWords.join(' ') }
    );
  }

  database.execute('DELETE FROM community_search_terms WHERE community_id = @communityId', { communityId });
  // The empty term lists every community.
  insertTerm('', TERM_RANKS.wholeName);
  insertTerm(nameWords.join(''), TERM_RANKS.wholeName);
  for (const { term, isWholeWords } of listPrefixes(nameWords)) {
    insertTerm(term, isWholeWords ? TERM_RANKS.nameWords : TERM_RANKS.namePrefix);
  }
  for (const { term, isWholeWords } of listPrefixes(splitSearchWords(area))) {
    insertTerm(term, isWholeWords ? TERM_RANKS.areaWords : TERM_RANKS.areaPrefix);
  }
}
