import { shortenLongName } from './longName';

it.each([
  ['Мастерская «Оймо»', 'Мастерская «Оймо»'],
  [
    'Абдылас Малдыбаев атындагы улуттук академиялык опера жана балет театры',
    'Опера жана балет театры',
  ],
])('shows %s as %s', (name, expected) => {
  expect(shortenLongName(name)).toBe(expected);
});
