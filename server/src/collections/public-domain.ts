// The collections are pinned, so these years are fixed too, and an install is repeatable.
/** Works published in the United States up to this year are in the public domain. */
export const LAST_PUBLICATION_YEAR = 1930;
/** In most other countries, copyright ends 70 years after the writer's death. */
const LAST_DEATH_YEAR = 1955;

const LIFESPAN_PATTERN = /\b\d{4} ?[-–] ?(\d{4})\b/g;
const YEAR_PATTERN = /\b\d{4}\b/g;

export const DOUBTFUL_RIGHTS_REASON = 'may still be under copyright';

/** Whether a credit such as "A. Writer, 1936" or "A. Writer (1890-1967)" is too recent. */
export function isRecentCredit(credit: string): boolean {
  const deathYears = [...credit.matchAll(LIFESPAN_PATTERN)].map((match) => Number(match[1]));
  const publicationYears = credit.replace(LIFESPAN_PATTERN, '').match(YEAR_PATTERN) ?? [];
  return (
    deathYears.some((year) => year > LAST_DEATH_YEAR) ||
    publicationYears.some((year) => Number(year) > LAST_PUBLICATION_YEAR)
  );
}
