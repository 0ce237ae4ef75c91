import { resolveServerEnvironment } from './environment';

it('uses the local PostgreSQL socket and the default Redis port when nothing is set', () => {
  expect(resolveServerEnvironment({})).toMatchObject({
    DATABASE_URL: 'postgresql:///muras_dev',
    REDIS_URL: 'redis://127.0.0.1:6379',
  });
});

it("prefers the developer's value to the default", () => {
  const environment = resolveServerEnvironment({ DATABASE_URL: 'postgresql://localhost/other' });

  expect(environment.DATABASE_URL).toBe('postgresql://localhost/other');
});

it('treats an empty value as unset', () => {
  expect(resolveServerEnvironment({ REDIS_URL: '' }).REDIS_URL).toBe('redis://127.0.0.1:6379');
});

it('makes a relative media directory absolute', () => {
  expect(resolveServerEnvironment({ MEDIA_DIRECTORY: 'uploads' }).MEDIA_DIRECTORY).toMatch(
    /^\/.+\/uploads$/,
  );
});
