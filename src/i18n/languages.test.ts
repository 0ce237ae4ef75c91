import { selectInitialLanguage } from './languages';

it.each([
  ['ky', 'ky'],
  ['en', 'en'],
  ['de', 'ru'],
  [null, 'ru'],
])('starts a device with language %s in %s', (deviceLanguage, expectedLanguage) => {
  expect(selectInitialLanguage(deviceLanguage)).toBe(expectedLanguage);
});
