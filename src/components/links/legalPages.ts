import { API_URL } from '@/api/config';
import { useSettingsStore } from '@/stores/settings';
import { openLink } from './openLink';

/** The paths of the server's public pages. */
export const LEGAL_PAGES = ['terms', 'privacy', 'delete-account'] as const;

export function openLegalPage(page: (typeof LEGAL_PAGES)[number]): Promise<void> {
  return openLink(`${API_URL}/${page}?language=${useSettingsStore.getState().language}`);
}
