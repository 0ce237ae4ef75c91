import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../ui/IconButton';
import { shareLink } from './shareLink';

/** A hero's action that shares `text` with a deep link to `path`. */
export function ShareButton({ text, path }: { text: string; path: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      variant="overlay"
      icon={Share2}
      label={t('common.share')}
      onPress={() => shareLink(text, path)}
    />
  );
}
