import { afterEach, expect, it, vi } from 'vitest';
import { PACKS } from '../languages/packs';
import { formats } from './formats';
import { translator } from './translator';

afterEach(() => {
  vi.unstubAllEnvs();
  vi.unstubAllGlobals();
});

const placeholders = (strings) =>
  typeof strings === 'string'
    ? [...new Set(strings.match(/(?<={{)\w+/g))].filter((name) => name !== 'count').sort()
    : Object.fromEntries(Object.entries(strings).map(([key, each]) => [key, placeholders(each)]));

it.each(Object.entries(PACKS))('gives %s the keys and values of English', (_, pack) => {
  expect(placeholders(pack)).toEqual(placeholders(PACKS.en));
});

it('picks singular and plural without Intl.PluralRules, which a phone may lack', () => {
  vi.stubGlobal('Intl', Object.create(Intl, { PluralRules: { value: undefined } }));
  const t = translator('nl', 'settings');
  expect(t('unsent', { count: 1 })).toMatch(/^1 wijziging staat/);
  expect(t('unsent', { count: 2 })).toMatch(/^2 wijzigingen staan/);
});

it('shows a value as it is, whatever it looks like', () => {
  const server = "<b>o'neil</b> $t(about) {{server}}";
  expect(translator('en', 'settings')('signedInTo', { server })).toBe(`Signed in to ${server}`);
});

it('keeps a publication date on its day west of Greenwich, and no more precise than known', () => {
  vi.stubEnv('TZ', 'America/Mexico_City');
  const { calendarDate } = formats('en');
  expect(
    ['day', 'month', 'year'].map((precision) => calendarDate('2026-01-01', precision)),
  ).toEqual(['1 Jan 2026', 'Jan 2026', '2026']);
});

it('writes numbers as each language does', () => {
  const written = ['en', 'nl', 'es'].map((language) => formats(language).number(12345.5));
  expect(written).toEqual(['12,345.5', '12.345,5', '12.345,5']);
});
