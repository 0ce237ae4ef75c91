import Globe from 'lucide-react-native/icons/globe';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isDeviceInBishkekZone } from '@/i18n/bishkekTime';
import { Notice } from './Notice';

/** Names the zone of the displayed times when the device is in another one. */
export function TimeZoneNotice({ now }: { now: Date }): ReactNode {
  const { t } = useTranslation();
  if (isDeviceInBishkekZone(now)) return null;
  return <Notice icon={Globe} text={t('events.bishkekTime')} />;
}
