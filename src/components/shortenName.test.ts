import { shortenName } from './shortenName';

it.each([
  ['Национальный академический театр оперы и балета имени А. Малдыбаева', 'Театр оперы и балета'],
  ['Кыргызский государственный цирк им. А. Изибаева', 'Цирк'],
  ['Салон войлока «Тумар»', '«Тумар»'],
  ['Гапар Айтиев атындагы Кыргыз улуттук көркөм сүрөт музейи', 'Көркөм сүрөт музейи'],
  ['Gapar Aitiev National Museum of Fine Arts', 'Museum of Fine Arts'],
  ['Дом художника', 'Дом художника'],
  ['ololoVostok', 'ololoVostok'],
])('shortens "%s" to "%s"', (name, expected) => {
  expect(shortenName(name)).toBe(expected);
});
