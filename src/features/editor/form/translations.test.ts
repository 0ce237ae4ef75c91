import { EMPTY_TEXT, listMissingLanguages } from './translations';

const COMPLETE = { ru: 'а', ky: 'а', en: 'a' };

it.each([
  ['a blank form', [EMPTY_TEXT], ['ru', 'ky', 'en']],
  ['an optional text left blank in every language', [COMPLETE, EMPTY_TEXT], []],
  ['a second text in Russian only', [COMPLETE, { ...EMPTY_TEXT, ru: 'б' }], ['ky', 'en']],
  ['a translation of whitespace', [{ ...COMPLETE, en: ' ' }], ['en']],
])('lists the missing languages of %s', (_title, texts, expected) => {
  expect(listMissingLanguages(texts)).toEqual(expected);
});
