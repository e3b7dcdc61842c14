import { z } from 'zod/v3';

import type { ListQuery } from '@domain/common/input';
import { integerSchema, type Page } from '@domain/common/schema';
import type { Community } from '@domain/communities/schema';
import { COMMUNITY_PAGE_SIZE, truncatePostcode } from '@domain/communities/search';

import type { Database } from '../database/database';
import { decodeCursor, encodeCursor } from '../database/pagination';
import { splitSearchWords, TERM_RANKS } from './search-index';
import { COMMUNITY_COLUMNS } from './store';

// Communities that match the words separately are listed after all that match them as a phrase.
const SEPARATE_WORDS_RANK_OFFSET = Object.keys(TERM_RANKS).length;
const FREQUENCY_SAMPLE_SIZE = 200;

const positionSchema = z.tuple([integerSchema, z.string(), z.string()]);
type Position = z.infer<typeof positionSchema>;
const START_POSITION: Position = [-1, '', ''];

type Match = Community & { rank: number; sortName: string };

function buildMatchSql(condition: string): string {
  return `
    SELECT ${COMMUNITY_COLUMNS}, rank + @rankOffset AS rank, sort_name AS sortName
    FROM (
      SELECT community_id, rank, sort_name FROM community_search_terms AS matches
      WHERE term = @term AND (rank, sort_name, community_id) > (@rank - @rankOffset, @sortName, @id) AND ${condition}
      ORDER BY rank, sort_name, community_id LIMIT ${COMMUNITY_PAGE_SIZE + 1}
    ) AS page JOIN communities ON communities.id = community_id
    ORDER BY page.rank, sort_name, community_id`;
}

const PHRASE_MATCH_SQL = buildMatchSql('TRUE');

function buildHasTermSql(term: string): string {
  return `EXISTS (SELECT 1 FROM community_search_terms WHERE community_id = matches.community_id AND term = ${term})`;
}

// The scan follows the rarest word. The second rarest rejects most rows before the slower check of the rest.
const SEPARATE_WORDS_MATCH_SQL = buildMatchSql(`${buildHasTermSql('@secondWord')} AND NOT ${buildHasTermSql('@phrase')}
  AND NOT EXISTS (SELECT 1 FROM json_each(@otherWords) WHERE NOT ${buildHasTermSql('value')})`);

function sortWordsByFrequency(database: Database, words: string[]): string[] {
  const frequencySql = `
    SELECT count(*) FROM (SELECT 1 FROM community_search_terms WHERE term = @word LIMIT ${FREQUENCY_SAMPLE_SIZE})`;
  return words
    .map((word) => ({ word, frequency: database.selectNumber(frequencySql, { word }) }))
    .sort((first, second) => first.frequency - second.frequency)
    .map(({ word }) => word);
}

/** Returns more than a page of matches after `position` if there is a further page. */
function selectMatches(database: Database, words: string[], [rank, sortName, id]: Position): Match[] {
  const phrase = words.join('');
  const position = { rank, sortName, id };
  const phraseMatches = database.selectRows<Match>(PHRASE_MATCH_SQL, { ...position, term: phrase, rankOffset: 0 });
  if (words.length < 2 || phraseMatches.length > COMMUNITY_PAGE_SIZE) return phraseMatches;

  const [rarestWord, secondWord, ...otherWords] = sortWordsByFrequency(database, words);
  const wordMatches = database.selectRows<Match>(SEPARATE_WORDS_MATCH_SQL, {
    ...position,
    term: rarestWord,
    rankOffset: SEPARATE_WORDS_RANK_OFFSET,
    phrase,
    secondWord,
    otherWords: JSON.stringify(otherWords),
  });
  return [...phraseMatches, ...wordMatches];
}

/** Matches the start of words in the name and area. An empty query lists every community. */
export function searchCommunities(database: Database, { q, cursor }: ListQuery): Page<Community> {
  const words = splitSearchWords(truncatePostcode(q));
  if (q !== '' && words.length === 0) return { items: [] };

  const matches = selectMatches(database, words, cursor ? decodeCursor(positionSchema, cursor) : START_POSITION);
  const lastMatch = matches.length > COMMUNITY_PAGE_SIZE ? matches[COMMUNITY_PAGE_SIZE - 1] : undefined;
  return {
    items: matches.slice(0, COMMUNITY_PAGE_SIZE).map(({ rank, sortName, ...community }) => community),
    nextCursor: lastMatch && encodeCursor([lastMatch.rank, lastMatch.sortName, lastMatch.id]),
  };
}
