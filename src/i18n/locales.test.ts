import { resources } from './resources';

const PLURAL_SUFFIX = /_(one|few|many|other)$/;

function flattenMessages(node: object, prefix = ''): [key: string, message: string][] {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

/** Returns each key without its plural suffix, followed by its placeholders. */
function listSignatures(messages: object) {
  const signatures = flattenMessages(messages).map(([key, message]) => {
    const placeholders = (message.match(/{{\w+}}/g) ?? []).filter(name => name !== '{{count}}');
    return [key.replace(PLURAL_SUFFIX, ''), ...placeholders.sort()].join(' ');
  });
  return [...new Set(signatures)].sort();
}

it.each(['ky', 'en'] as const)('has the Russian keys and placeholders in %s', language => {
  expect(listSignatures(resources[language])).toEqual(listSignatures(resources.ru));
});

it.each([
  ['ru', ['one', 'few', 'many', 'other']],
  ['ky', ['one', 'other']],
  ['en', ['one', 'other']],
] as const)('has every plural form in %s', (language, suffixes) => {
  const keys = flattenMessages(resources[language]).map(([key]) => key);
  const requiredKeys = keys
    .filter(key => key.endsWith('_one'))
    .flatMap(key => suffixes.map(suffix => key.replace(PLURAL_SUFFIX, `_${suffix}`)));

  expect(requiredKeys.filter(key => !keys.includes(key))).toEqual([]);
});
