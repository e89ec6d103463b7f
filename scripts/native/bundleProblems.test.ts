import {findBundleProblems} from './bundleProblems';

const TEST_LOGINS = ['LOGIN1', 'LOGIN2'];
const VALID_BUNDLE = {
  javaScript: 'start();',
  modulePaths: ['index.js', 'node_modules/library/dev/index.js'],
  appByteCount: 4_500_000,
};

it('accepts a bundle at the size limit', () => {
  expect(findBundleProblems(VALID_BUNDLE, TEST_LOGINS)).toEqual([]);
});

it.each([
  ['a bundle over the size limit', {appByteCount: 4_500_001}, 'got 4500001'],
  [
    'a module from dev/',
    {modulePaths: ['index.js', 'dev/fakes/links.ts']},
    'includes dev/fakes/links.ts',
  ],
  [
    'a test login in any case',
    {javaScript: 'unlock("login2")'},
    'test login LOGIN2',
  ],
  ['a source map without the entry point', {modulePaths: []}, 'index.js'],
])('reports %s', (_description, changes, expectedText) => {
  expect(
    findBundleProblems({...VALID_BUNDLE, ...changes}, TEST_LOGINS),
  ).toEqual([expect.stringContaining(expectedText)]);
});
