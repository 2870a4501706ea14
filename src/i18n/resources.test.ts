import {resources} from './resources';

function flattenResource(resource: object, prefix = ''): [string, string][] {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenResource(value, `${prefix}${key}.`),
  );
}

const english = new Map(flattenResource(resources.en.translation));
const albanian = new Map(flattenResource(resources.sq.translation));

/** Words that both languages spell alike. */
const sharedWords =
  /\b(min|mar|km|email|vizita|openstreetmap|geonames|example\.com)\b/gi;

const listPlaceholders = (text = '') =>
  [...new Set(text.match(/{{\w+}}/g))].sort();

test('both languages have the same keys', () => {
  expect([...albanian.keys()].sort()).toEqual([...english.keys()].sort());
});

test('each translation has the placeholders of its source', () => {
  const mismatchedKeys = [...english.keys()].filter(
    key =>
      listPlaceholders(english.get(key)).join() !==
      listPlaceholders(albanian.get(key)).join(),
  );

  expect(mismatchedKeys).toEqual([]);
});

test('no English text stands in for Albanian', () => {
  const untranslated = [...albanian].filter(
    ([key, text]) =>
      text === english.get(key) &&
      /\p{L}/u.test(text.replace(/{{\w+}}/g, '').replace(sharedWords, '')),
  );

  expect(untranslated).toEqual([]);
});
