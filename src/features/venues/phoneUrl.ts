/** Returns the `tel:` link for `phone`, without the separators that some dialers refuse. */
export function buildPhoneUrl(phone: string): string {
  return `tel:${phone.replace(/[^+\d]/g, '')}`;
}
