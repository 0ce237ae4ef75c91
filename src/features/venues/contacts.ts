/** Returns the `tel:` link for `phone`, without the separators that some dialers refuse. */
export function buildPhoneUrl(phone: string): string {
  return `tel:${phone.replace(/[^+\d]/g, '')}`;
}

/** Returns `website` as people say it: without its scheme, `www.`, query and trailing slash. */
export function formatWebsite(website: string): string {
  return website.replace(/^https?:\/\/(www\.)?/i, '').replace(/\/?([?#].*)?$/, '');
}
