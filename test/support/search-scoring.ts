import path from 'node:path';
import { readJsonLines, SHARED_DIRECTORY } from './shared-data';

const TOP_RESULT_COUNT = 5;

export interface SearchCase {
  kind: string;
  query: string;
  /** The ids of every song that is a right answer. */
  songs: string[];
}

export interface SearchOutcome {
  kind: string;
  isFound: boolean;
  milliseconds: number;
}

export function readSearchCases() {
  return readJsonLines<SearchCase>(path.join(SHARED_DIRECTORY, 'search/queries.jsonl'));
}

/** Runs each query in turn. A case is found when a right song is among the first five results. */
export async function runSearchCases(
  cases: SearchCase[],
  search: (query: string) => { id: string }[] | Promise<{ id: string }[]>,
) {
  const outcomes: SearchOutcome[] = [];
  for (const { kind, query, songs } of cases) {
    const startTime = performance.now();
    const results = await search(query);
    const milliseconds = performance.now() - startTime;
    const isFound = results.slice(0, TOP_RESULT_COUNT).some(({ id }) => songs.includes(id));
    outcomes.push({ kind, isFound, milliseconds });
  }
  return outcomes;
}

export function getFoundPercentage(outcomes: SearchOutcome[], kind?: string) {
  const selectedOutcomes = outcomes.filter((outcome) => !kind || outcome.kind === kind);
  return (100 * selectedOutcomes.filter(({ isFound }) => isFound).length) / selectedOutcomes.length;
}
