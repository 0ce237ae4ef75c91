import { registerImage } from '../../../test/expoImageManipulator';
import { encodeImage } from './encodeImage';

it.each([
  ['a landscape photo', 'photo', 4032, 3024, 'a.2048x1536.jpeg'],
  ['a portrait photo', 'photo', 3024, 4032, 'a.1536x2048.jpeg'],
  ['a panorama', 'panorama', 5660, 2830, 'a.4096x2048.jpeg'],
] as const)('scales %s down', async (_name, imageType, width, height, expectedUri) => {
  registerImage('a', { width, height });

  expect(await encodeImage('a', imageType)).toBe(expectedUri);
});

it('re-encodes a small image named .jpg, whose content may be HEIC, without enlarging it', async () => {
  registerImage('a.jpg', { width: 800, height: 600 });

  expect(await encodeImage('a.jpg', 'photo')).toBe('a.jpg.800x600.jpeg');
});
