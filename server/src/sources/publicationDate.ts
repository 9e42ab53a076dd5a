import type { SourceRecord } from './sourceRecord';

export type PublicationDate = Pick<SourceRecord, 'pubDate' | 'pubDatePrecision'>;

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const KNOWN_LENGTH = { year: 4, month: 7, day: 10 };

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** As much of a date as is valid. The month is a number or an English name. */
export function dateOfParts(year = '', month = '', day = ''): PublicationDate | null {
  if (!/^[12]\d{3}$/.test(year)) return null;
  const m = /^\d\d?$/.test(month)
    ? Number(month)
    : MONTHS.indexOf(month.slice(0, 3).toLowerCase()) + 1;
  if (m < 1 || m > 12) return { pubDate: `${year}-01-01`, pubDatePrecision: 'year' };
  const d = /^\d\d?$/.test(day) ? Number(day) : 0;
  return d >= 1 && Date.UTC(Number(year), m - 1, d) < Date.UTC(Number(year), m)
    ? { pubDate: `${year}-${twoDigits(m)}-${twoDigits(d)}`, pubDatePrecision: 'day' }
    : { pubDate: `${year}-${twoDigits(m)}-01`, pubDatePrecision: 'month' };
}

/** Free text such as "2018 Jul-Aug", "2024 Mar 5" or "Winter 2017". */
export function dateOfText(text: string): PublicationDate | null {
  const [, year, month, day] = /\b([12]\d{3})\b(?: ([a-z]+)(?: (\d\d?)$)?)?/i.exec(text) ?? [];
  return dateOfParts(year, month, day);
}

export function wholeDay(date: PublicationDate | null): string | null {
  return date?.pubDatePrecision === 'day' ? date.pubDate : null;
}

/**
 * When the article first appeared: online, unless its issue came before that. With neither date
 * known, the year in which the source recorded it is the best that can be said.
 */
export function firstPublished(
  online: PublicationDate | null,
  issue: PublicationDate | null,
  recordedOn: string | null,
): PublicationDate {
  if (online && issue) {
    const length = KNOWN_LENGTH[issue.pubDatePrecision];
    return issue.pubDate.slice(0, length) < online.pubDate.slice(0, length) ? issue : online;
  }
  const date = online ?? issue ?? dateOfParts(recordedOn?.slice(0, 4));
  if (!date) throw new Error('it has no date');
  return date;
}

export function yearOf(date: PublicationDate | null): number | null {
  return date && parseInt(date.pubDate);
}
