import { t } from 'i18next';
import { setLanguage } from '@/stores/settings';

it('follows the language setting', () => {
  setLanguage('ky');

  expect(t('tabs.favorites')).toBe('Тандалмалар');
});

it('picks Russian plural forms on an engine without Intl.PluralRules', () => {
  const { PluralRules } = Intl;
  Reflect.deleteProperty(Intl, 'PluralRules');
  let messages;

  jest.isolateModules(() => {
    jest.requireActual('./setup');
    const translate = jest.requireActual('i18next').getFixedT('ru');
    messages = [1, 2, 5, 11, 21].map(count => translate('counts.reviews', { count }));
  });
  Object.assign(Intl, { PluralRules });

  expect(messages).toEqual(['1 отзыв', '2 отзыва', '5 отзывов', '11 отзывов', '21 отзыв']);
});
