import type { Language } from '../../types/api/common';
import { PACKS } from '../languages/packs';

type Precision = 'year' | 'month' | 'day';

export interface Formats {
  number(value: number): string;
  /** A `YYYY-MM-DD` date, which reads the same in every time zone. */
  calendarDate(date: string, precision?: Precision): string;
  /** These two take a moment, and show it in the device's time zone. */
  dateTime(moment: string): string;
  time(moment: string): string;
}

const DAY = { day: 'numeric', month: 'short' } as const;
const TIME = { hour: '2-digit', minute: '2-digit' } as const;

function createFormats(locale: string): Formats {
  const dates = (options: Intl.DateTimeFormatOptions): ((value: string) => string) => {
    let format: Intl.DateTimeFormat | undefined;
    return (value) => (format ??= new Intl.DateTimeFormat(locale, options)).format(new Date(value));
  };
  const numbers = new Intl.NumberFormat(locale);
  const calendar = {
    year: dates({ year: 'numeric', timeZone: 'UTC' }),
    month: dates({ year: 'numeric', month: 'short', timeZone: 'UTC' }),
    day: dates({ year: 'numeric', ...DAY, timeZone: 'UTC' }),
  };
  return {
    number: (value) => numbers.format(value),
    calendarDate: (date, precision = 'day') => calendar[precision](date),
    dateTime: dates({ ...DAY, ...TIME }),
    time: dates(TIME),
  };
}

// Making an Intl formatter is slow enough to show while a list scrolls.
const made: Partial<Record<Language, Formats>> = {};

export function formats(language: Language): Formats {
  return (made[language] ??= createFormats(PACKS[language].language.locale));
}
