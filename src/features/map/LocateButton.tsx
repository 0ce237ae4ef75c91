import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { useCoordinates } from '@/stores/location';

interface LocateButtonProps {
  /** The height of the sheet or the card that the button floats above. */
  bottomInset: number;
  onPress: () => void;
}

export function LocateButton({ bottomInset, onPress }: LocateButtonProps): ReactNode {
  const { t } = useTranslation();
  const hasFix = useCoordinates() !== null;
  return (
    <IconButton
      icon={hasFix ? LocateFixed : Locate}
      label={t('map.locate')}
      color="accentLight"
      onPress={onPress}
      className="absolute right-floatingMargin mb-3"
      style={{ bottom: bottomInset }}
    />
  );
}
