import type { Setlist } from '@stuti/types';
import { formatISO } from 'date-fns/formatISO';

/** The setlist with the earliest service date from `today` on, by the device's calendar. */
export function findNextService<Item extends Pick<Setlist, 'serviceDate'>>(
  setlists: Item[],
  today: Date,
): (Item & { serviceDate: string }) | undefined {
  const plainDate = formatISO(today, { representation: 'date' });
  return setlists
    .filter(
      (setlist): setlist is Item & { serviceDate: string } =>
        (setlist.serviceDate ?? '') >= plainDate,
    )
    .sort((left, right) => left.serviceDate.localeCompare(right.serviceDate))[0];
}
