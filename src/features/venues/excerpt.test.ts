import { getExcerpt } from './excerpt';

it('leaves a short text whole', () => {
  expect(getExcerpt('word '.repeat(39))).toBeNull();
});

it.each([
  ['at a word boundary', 'minaret, '.repeat(30), /^(minaret, ){15}minaret…$/],
  ['without an ellipsis after a sentence', 'Minaret. '.repeat(30), /^(Minaret\. ){15}Minaret\.$/],
  ['inside a word that has no end', 'a'.repeat(300), /^a{150}…$/],
])('cuts a long text %s', (_, text, expected) => {
  expect(getExcerpt(text)).toMatch(expected);
});
