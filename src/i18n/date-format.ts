import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

/** Each function takes a plain date ("2027-01-10") or an ISO 8601 timestamp. */
export interface DateFormat {
  formatDate(isoDate: string): string;
  /** Includes the weekday. */
  formatServiceDate(isoDate: string): string;
  /** Names today and yesterday, and gives the date of any other day. */
  formatRelativeDate(isoDate: string): string;
}

interface DayNames {
  today: string;
  yesterday: string;
}

/** Names come from Intl, because date-fns has no Marathi or Nepali locale. */
export function createDateFormat(locale: string, dayNames: DayNames): DateFormat {
  const options = { day: 'numeric', month: 'short', year: 'numeric' } as const;
  // parseISO reads a plain date as local midnight, so it is the same day in every time zone.
  const formatDate = (isoDate: string): string =>
    parseISO(isoDate).toLocaleDateString(locale, options);

  return {
    formatDate,
    formatServiceDate: (isoDate) =>
      parseISO(isoDate).toLocaleDateString(locale, { ...options, weekday: 'short' }),
    formatRelativeDate: (isoDate) => {
      const ageInDays = differenceInCalendarDays(new Date(), parseISO(isoDate));
      if (ageInDays === 0) return dayNames.today;
      return ageInDays === 1 ? dayNames.yesterday : formatDate(isoDate);
    },
  };
}
