/** Flattens react-hook-form's nested `errors` to paths such as `scenes.0.title.ru`. */
export function listErrorPaths(errors: object, prefix = ''): string[] {
  return Object.entries(errors).flatMap(([key, value]) => {
    if (!value) return [];
    return 'message' in value ? [`${prefix}${key}`] : listErrorPaths(value, `${prefix}${key}.`);
  });
}
