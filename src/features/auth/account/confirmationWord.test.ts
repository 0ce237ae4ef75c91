import { CONFIRMATION_WORDS, getAlternativeWord, isConfirmationWord } from './confirmationWord';

it.each([
  ['DELETE', true],
  [' удалить ', true],
  ['Жоюу', true],
  ['DELET', false],
  ['', false],
])('judges "%s" as a confirmation: %s', (text, expected) => {
  expect(isConfirmationWord(text)).toBe(expected);
});

it.each(['ru', 'ky', 'en'] as const)('offers a Russian and a Latin word in %s', language => {
  expect([CONFIRMATION_WORDS[language], getAlternativeWord(language)].sort()).toEqual([
    expect.stringMatching(/^[A-Z]+$/),
    expect.stringMatching(/^[А-Я]+$/),
  ]);
});
