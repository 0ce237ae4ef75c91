import Globe from 'lucide-react-native/icons/globe';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Note } from '@/components/ui/Note';
import { isDeviceInBishkekZone } from '@/i18n/bishkekTime';

/** Names the zone of the displayed times when the device is in another one. */
export function TimeZoneNote({ now }: { now: Date }): ReactNode {
  const { t } = useTranslation();
  if (isDeviceInBishkekZone(now)) return null;
  return <Note className="py-1" icon={Globe} text={t('events.bishkekTime')} />;
}
