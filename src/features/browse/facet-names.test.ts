import { FACETS } from '@stuti/core/catalog/facets';
import { UI_LANGUAGES } from '@stuti/types';
import { expect, test } from 'vitest';

test.each(UI_LANGUAGES)('every facet has a name in %s', async (language) => {
  const { default: names } = await import(`../../i18n/locales/${language}/facets.json`);
  expect(Object.keys(names).sort()).toEqual(FACETS.map(({ slug }) => slug).sort());
});
