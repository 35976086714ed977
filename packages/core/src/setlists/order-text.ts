import { getSectionAbbreviation } from '../chart/section-order';

/** @example formatOrder(['chorus', 'verse 1']) // 'C V1' */
export function formatOrder(sectionNames: string[]): string {
  return sectionNames.map((name) => getSectionAbbreviation({ name })).join(' ');
}
