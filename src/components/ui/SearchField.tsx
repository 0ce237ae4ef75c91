import { clsx } from 'clsx';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

interface SearchFieldProps extends InputProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  leading?: ReactNode;
}

export function SearchField({ leading, className, ...inputProps }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      className={clsx(
        'flex-row items-center gap-2.5 rounded-full border border-border bg-surfaceRaised pr-1',
        leading ? 'pl-3' : 'pl-5',
        className,
      )}
    >
      {leading}
      <Input
        role="searchbox"
        aria-label={inputProps.placeholder}
        returnKeyType="search"
        autoCorrect={false}
        autoCapitalize="none"
        className="min-h-12.5"
        {...inputProps}
      />
      {inputProps.value ? (
        <IconButton
          variant="plain"
          icon={X}
          label={t('common.clear')}
          onPress={() => inputProps.onChangeText('')}
        />
      ) : (
        <View className="w-touchTarget items-center">
          <Icon icon={Search} color="onSurfaceVariant" />
        </View>
      )}
    </View>
  );
}
