import { expect, it } from 'vitest';

import { de } from './de';
import { en } from './en';

/** Replaces each text in `resource` with the sorted names of its placeholders. */
function collectPlaceholders(resource: string | object): unknown {
  if (typeof resource === 'string') return [...new Set(resource.match(/(?<=\{\{)\w+/g))].sort();
  return Object.fromEntries(
    Object.entries(resource).map(([key, value]) => [key, collectPlaceholders(value)]),
  );
}

it('has the same keys and placeholders in German as in English', () => {
  expect(collectPlaceholders(de)).toEqual(collectPlaceholders(en));
});
