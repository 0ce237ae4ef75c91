import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'aria-label'> {
  title: string;
  /** Truncates a title that has no spaces to wrap at, such as a URL. */
  isTitleTruncated?: boolean;
  subtitle?: string;
  icon?: LucideIcon;
  /** Replaces the icon, with an image for example. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Extra content under the subtitle. */
  children?: ReactNode;
  hasChevron?: boolean;
  isDestructive?: boolean;
  onPress?: () => void;
}

const ROW_CLASSES = 'min-h-control flex-row items-center gap-3 px-4 py-3';

export function ListRow({
  title,
  isTitleTruncated,
  subtitle,
  icon,
  leading,
  trailing,
  children,
  hasChevron,
  isDestructive,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      {icon && <Icon icon={icon} color={isDestructive ? 'danger' : 'accent'} />}
      <View className="flex-1 gap-0.5">
        <Text
          variant="label"
          numberOfLines={isTitleTruncated ? 1 : undefined}
          color={isDestructive ? 'danger' : 'onSurface'}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" color="onSurfaceMuted">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} size="compact" color="onSurfaceMuted" />}
    </>
  );
  if (!onPress) return <View className={ROW_CLASSES}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} className={ROW_CLASSES} {...accessibilityProps}>
      {content}
    </Touchable>
  );
}
