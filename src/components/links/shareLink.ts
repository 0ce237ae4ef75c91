import { setStringAsync } from 'expo-clipboard';
import { t } from 'i18next';
import { Share } from 'react-native';
import { showToast } from '../ui/toast';

export const APP_LINK_PREFIX = 'muras://';

/** Opens the share sheet with `text` and a link to `path`, or copies them if it can't open. */
export async function shareLink(text: string, path: string): Promise<void> {
  const message = `${text}\n${APP_LINK_PREFIX}${path}`;
  try {
    await Share.share({ message });
  } catch {
    await setStringAsync(message);
    showToast(t('links.copied'));
  }
}
