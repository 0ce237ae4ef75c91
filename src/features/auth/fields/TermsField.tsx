import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { openLegalPage } from '@/components/links/legalPages';
import { FieldError } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { Touchable } from '@/components/ui/Touchable';
import { useHasLargeText } from '@/components/ui/useHasLargeText';

export function TermsField(): ReactNode {
  const { t } = useTranslation();
  const {
    field: { value: isAccepted, onChange },
    fieldState: { error },
  } = useController<{ areTermsAccepted: boolean }>({ name: 'areTermsAccepted' });
  const hasLargeText = useHasLargeText();
  const uncheckedClass = error ? 'border border-danger' : 'border border-borderStrong';
  return (
    <View>
      <Touchable
        role="checkbox"
        aria-checked={isAccepted}
        onPress={() => onChange(!isAccepted)}
        className="min-h-touchTarget flex-row items-center gap-3"
      >
        <View
          className={clsx(
            'h-6 w-6 items-center justify-center rounded-tag',
            isAccepted ? 'bg-accent' : uncheckedClass,
          )}
        >
          {isAccepted && <Icon icon={Check} size="compact" color="background" />}
        </View>
        <Text variant="small" color="onSurfaceVariant" className="flex-1">
          {t('auth.terms.accept')}
        </Text>
      </Touchable>
      <FieldError message={error?.message} />
      <View className={clsx('-mb-2 flex-row flex-wrap gap-x-5', !hasLargeText && 'pl-9')}>
        <TextButton label={t('auth.terms.termsLink')} onPress={() => openLegalPage('terms')} />
        <TextButton label={t('auth.terms.privacyLink')} onPress={() => openLegalPage('privacy')} />
      </View>
    </View>
  );
}
