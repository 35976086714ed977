import { TYPO_COST } from './edit-costs';
import type { CandidateOptions } from './find-candidates';
import { matchText, type TextMatch } from './match-text';
import {
  SEARCH_FIELD_NAMES,
  SEARCH_FIELDS,
  type SearchableText,
  type SearchFieldName,
} from './search-fields';
import type { SearchQuery } from './search-query';
import { locateWords, type MatchedWords } from './snippet';
import { LINE_BREAK } from './sound-codes';
import { TextIndex } from './text-index';

const INNER_TITLE_PENALTY = 2;

const COMBINED_CANDIDATE_LIMIT = 60;
const MIN_COST_MARGIN = 9;
const LONG_QUERY_KEY_LENGTH = 10;
const LONG_QUERY_FAILURE_STREAK = 10;
const SHORT_QUERY_FAILURE_STREAK = 40;

type AllowedSlots = CandidateOptions['allowedSlots'];

export interface FieldMatch extends TextMatch {
  slot: number;
  field: SearchFieldName;
  /** Lower is better. */
  rank: number;
}

interface FieldMatchOptions {
  allowedSlots: AllowedSlots;
  /** The lowest cost in the fields that were searched before. */
  bestCost: number;
  maxCount: number;
}

export type SongTextSnapshot = Record<SearchFieldName, Uint8Array[]>;

/** Matches that cost this much more than the best one are noise beside it. */
function getCostMargin(query: SearchQuery): number {
  return MIN_COST_MARGIN + Math.floor(query.phrase.forIndicText.sounds.length / 2);
}

/** How many candidates in a row may fail. The index orders them better for a longer query. */
function getMaxFailureStreak(query: SearchQuery): number {
  const isLongQuery = query.phrase.forIndicText.keyLength >= LONG_QUERY_KEY_LENGTH;
  return isLongQuery ? LONG_QUERY_FAILURE_STREAK : SHORT_QUERY_FAILURE_STREAK;
}

function getRank(field: SearchFieldName, match: TextMatch, text: Uint8Array): number {
  const { start } = match.spans[0];
  const isInnerTitleMatch = field === 'title' && start > 0 && text[start - 1] !== LINE_BREAK;
  // The fraction breaks ties: the shorter title, or the earlier line.
  const tieBreaker = field === 'title' ? text.length : start;
  const penalty = SEARCH_FIELDS[field].rankPenalty + (isInnerTitleMatch ? INNER_TITLE_PENALTY : 0);
  return match.cost + penalty + tieBreaker / (tieBreaker + 1);
}

/** Searches the titles, lyrics and credits of songs. */
export class SongTextIndex {
  private readonly indexes = {} as Record<SearchFieldName, TextIndex>;

  constructor(snapshot?: SongTextSnapshot) {
    for (const field of SEARCH_FIELD_NAMES) {
      this.indexes[field] = new TextIndex(SEARCH_FIELDS[field].termOptions, snapshot?.[field]);
    }
  }

  /** Null clears the slot. */
  setSong(slot: number, song: SearchableText | null): void {
    for (const field of SEARCH_FIELD_NAMES) {
      this.indexes[field].setText(slot, song ? SEARCH_FIELDS[field].getLines(song).join('\n') : '');
    }
  }

  /** Returns matches in no order. A song has one match for each field that matches. */
  findMatches(
    query: SearchQuery,
    fields: readonly SearchFieldName[],
    allowedSlots: AllowedSlots,
  ): FieldMatch[] {
    const matches: FieldMatch[] = [];
    // Titles come first, so a misspelling in some lyrics never hides a correctly spelled title.
    for (const field of fields) {
      const { rankPenalty, maxResultCount } = SEARCH_FIELDS[field];
      const bestCost = Math.min(...matches.map((match) => match.cost));
      const maxCount = maxResultCount - matches.filter((match) => match.rank < rankPenalty).length;
      if (maxCount > 0)
        matches.push(...this.matchField(query, field, { allowedSlots, bestCost, maxCount }));
    }
    return matches;
  }

  /** Matches a query that has words of both a title and its credits: "amazing grace newton". */
  findTitleAndCreditMatches(query: SearchQuery, allowedSlots: AllowedSlots): FieldMatch[] {
    const { title, songwriter, artist } = this.indexes;
    const slots = title.findCandidates(query, { limit: COMBINED_CANDIDATE_LIMIT, allowedSlots });
    return slots.flatMap((slot) => {
      const text = new Uint8Array(
        [title, songwriter, artist].flatMap((index) => [...index.getSounds(slot), LINE_BREAK]),
      );
      const match = matchText(query, text);
      return match ? { ...match, slot, field: 'title', rank: getRank('title', match, text) } : [];
    });
  }

  locateWords({ field, slot, spans }: FieldMatch): MatchedWords {
    const sounds = this.indexes[field].getSounds(slot);
    return locateWords(
      sounds,
      spans.map(({ start, end }) => ({ start, end: Math.min(end, sounds.length) })),
    );
  }

  serialize(): SongTextSnapshot {
    const entries = SEARCH_FIELD_NAMES.map((field) => [field, this.indexes[field].serialize()]);
    return Object.fromEntries(entries);
  }

  private matchField(
    query: SearchQuery,
    field: SearchFieldName,
    { allowedSlots, bestCost, maxCount }: FieldMatchOptions,
  ): FieldMatch[] {
    const index = this.indexes[field];
    const limit = SEARCH_FIELDS[field].candidateLimit;
    const matches: FieldMatch[] = [];
    let costLimit = bestCost + getCostMargin(query);
    let failureStreak = 0;
    for (const slot of index.findCandidates(query, { limit, allowedSlots })) {
      const text = index.getSounds(slot);
      const match = matchText(query, text, costLimit);
      failureStreak = match ? 0 : failureStreak + 1;
      // A phrase of common words can be far down among lyrics, so those are read until one matches.
      const canStop = field !== 'lyrics' || costLimit <= TYPO_COST + getCostMargin(query);
      if (canStop && failureStreak > getMaxFailureStreak(query)) break;
      if (!match) continue;
      matches.push({ ...match, slot, field, rank: getRank(field, match, text) });
      costLimit = Math.min(costLimit, match.cost + getCostMargin(query));
      if (matches.length === maxCount) break;
    }
    return matches.filter((match) => match.cost <= costLimit);
  }
}
