import type { Setlist } from '@stuti/types';

export interface SetlistGroup {
  name: 'upcoming' | 'undated' | 'past';
  setlists: Setlist[];
}

function compareDates(left: Setlist, right: Setlist): number {
  return Date.parse(left.serviceDate ?? '') - Date.parse(right.serviceDate ?? '');
}

/** The next service first, then undated setlists by latest edit, then the most recent service. */
export function groupSetlists(setlists: Setlist[], today: string): SetlistGroup[] {
  const latestFirst = [...setlists].sort(
    (left, right) => Date.parse(right.updatedAt) - Date.parse(left.updatedAt),
  );
  const upcoming = latestFirst.filter(({ serviceDate }) => serviceDate && serviceDate >= today);
  const past = latestFirst.filter(({ serviceDate }) => serviceDate && serviceDate < today);
  const groups: SetlistGroup[] = [
    { name: 'upcoming', setlists: upcoming.sort(compareDates) },
    { name: 'undated', setlists: latestFirst.filter(({ serviceDate }) => !serviceDate) },
    { name: 'past', setlists: past.sort((left, right) => compareDates(right, left)) },
  ];
  return groups.filter((group) => group.setlists.length > 0);
}
