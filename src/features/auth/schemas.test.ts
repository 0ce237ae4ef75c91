import { t } from 'i18next';
import { createEmailSchema, createNewPasswordSchema } from './schemas';

it.each([
  ['aigerim@example.kg', true],
  [' aigerim@example.kg ', true],
  ['айгерим@почта.рф', true],
  ['aigerim@example', false],
  ['aigerim example@example.kg', false],
  ['', false],
])('judges the address "%s" as valid: %s', (email, expected) => {
  expect(createEmailSchema(t).safeParse(email).success).toBe(expected);
});

it.each([
  ['7 letters', 'ы'.repeat(7), false],
  ['8 letters', 'ы'.repeat(8), true],
  ['4 emoji', '🐎'.repeat(4), false],
  ['128 emoji', '🐎'.repeat(128), true],
  ['129 letters', 'ы'.repeat(129), false],
])('judges a password of %s', (_, password, expected) => {
  expect(createNewPasswordSchema(t).safeParse(password).success).toBe(expected);
});

it('keeps the spaces around a password', () => {
  expect(createNewPasswordSchema(t).parse(' secret ')).toBe(' secret ');
});
