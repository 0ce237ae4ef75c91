// Jest resolves the package's browser entry, where Metro resolves this one.
jest.mock('@react-three/fiber', () => jest.requireActual('@react-three/fiber/native'));

it('loads three on a runtime without process.emitWarning, as on a phone', () => {
  Object.assign(process, { emitWarning: undefined });
  expect(() => jest.requireActual('./PanoramaCanvas')).not.toThrow();
});
