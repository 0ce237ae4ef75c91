import { selectTranslation } from './localize';

it.each([
  ['the selected language', { ru: 'Музей', ky: 'Музейи', en: 'Museum' }, 'ky', 'Музейи', false],
  ['Russian before English', { ru: 'Музей', ky: '', en: 'Museum' }, 'ky', 'Музей', true],
  ['English without Russian', { ru: '', ky: '', en: 'Museum' }, 'ky', 'Museum', true],
  ['Kyrgyz last', { ru: '', ky: 'Музейи', en: '' }, 'en', 'Музейи', true],
  ['past whitespace', { ru: 'Музей', ky: '', en: ' \n' }, 'en', 'Музей', true],
  ['nothing, unmarked, for a blank field', { ru: '', ky: ' ', en: '' }, 'en', '', false],
] as const)('selects %s', (_, localizedText, language, text, isFallback) => {
  expect(selectTranslation(localizedText, language)).toEqual({ text, isFallback });
});
