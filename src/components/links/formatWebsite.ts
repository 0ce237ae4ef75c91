/** Returns `website` as people say it: without its scheme, `www.`, query and trailing slash. */
export function formatWebsite(website: string): string {
  return website.replace(/^https?:\/\/(www\.)?/i, '').replace(/\/?([?#].*)?$/, '');
}
