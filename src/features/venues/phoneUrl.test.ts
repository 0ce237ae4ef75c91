import { buildPhoneUrl } from './phoneUrl';

it('removes the separators from a phone link', () => {
  expect(buildPhoneUrl('+996 (312) 00-00-00')).toBe('tel:+996312000000');
});
