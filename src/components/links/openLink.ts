import { t } from 'i18next';
import { Linking } from 'react-native';
import { showToast } from '../ui/toast';

/** Hands `url` to another app, and says so when the phone has none for it. */
export async function openLink(url: string): Promise<void> {
  try {
    await Linking.openURL(url);
  } catch {
    showToast(t('links.openFailed'));
  }
}
