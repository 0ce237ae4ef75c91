import { parseRecord, serializeRecord } from './record';

it('stores the format version with the data', () => {
  expect(serializeRecord({ id: 'a' }, 5)).toBe('{"formatVersion":1,"savedAt":5,"data":{"id":"a"}}');
});

it.each([
  ['missing', null],
  ['truncated', '{"formatVersion":1,"savedAt":5,"data":{"id'],
  ['of another format version', '{"formatVersion":0,"savedAt":5,"data":{}}'],
  ['without data', '{"formatVersion":1}'],
  ['the JSON value null', 'null'],
])('treats a record that is %s as absent', (_description, text) => {
  expect(parseRecord(text)).toBeNull();
});
