import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Coordinates } from '@/geo/coordinates';
import { Button, type ButtonProps } from '../ui/Button';
import { showRouteMenu } from './showRouteMenu';

interface RouteButtonProps extends Pick<ButtonProps, 'variant' | 'isCompact' | 'className'> {
  destination: Coordinates;
}

export function RouteButton({ destination, ...buttonProps }: RouteButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      label={t('route.action')}
      icon={Navigation}
      onPress={() => showRouteMenu(destination)}
      {...buttonProps}
    />
  );
}
