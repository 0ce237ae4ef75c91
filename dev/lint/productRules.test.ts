import { Linter } from 'eslint';
import { restrictedSyntax } from './productRules';

function listMessages(code: string) {
  const messages = new Linter().verify(code, {
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    rules: { 'no-restricted-syntax': ['error', ...restrictedSyntax] },
  });
  return messages.map(({ message }) => message);
}

it.each([
  ['<Image className="h-4" />', 'NativeWind ignores className'],
  ['<Pressable style={() => null} />', 'NativeWind drops a function style'],
  ['<Text className="shrink grow" />', 'Yoga stretches'],
  ['<><FormScrollView /><ActionBar /></>', 'The keyboard covers'],
  ['new Intl.RelativeTimeFormat()', 'Hermes lacks'],
  ['crypto.randomUUID()', 'only in the preview'],
])('refuses %s', (code, expectedText) => {
  expect(listMessages(code)).toEqual([expect.stringContaining(expectedText)]);
});

it.each(['<Text className="mr-auto shrink" />', '<FormScrollView footer={<ActionBar />} />'])(
  'accepts %s',
  code => {
    expect(listMessages(code)).toEqual([]);
  },
);
