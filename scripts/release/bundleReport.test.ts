import {getPackageName, listDevelopmentSources} from './bundleReport';

test('reports a stand-in among the bundled sources', () => {
  const sources = ['App.tsx', 'src/device/index.ts', 'dev/standIns/index.ts'];

  expect(listDevelopmentSources(sources)).toEqual(['dev/standIns/index.ts']);
});

test("allows a library's own dev directory", () => {
  expect(listDevelopmentSources(['node_modules/a/dev/index.js'])).toEqual([]);
});

test.each([
  ['node_modules/zod/v4/core.js', 'zod'],
  ['node_modules/@reduxjs/toolkit/dist/index.js', '@reduxjs/toolkit'],
  ['node_modules/a/node_modules/b/index.js', 'b'],
  ['src/theme/index.ts', '(app)'],
])('attributes %s to %s', (source, expected) => {
  expect(getPackageName(source)).toBe(expected);
});
