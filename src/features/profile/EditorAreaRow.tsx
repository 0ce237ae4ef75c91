import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useModerationCounts } from '@/components/reviews/useModerationCounts';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { useHasLargeText } from '@/components/ui/useHasLargeText';

export function EditorAreaRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useModerationCounts()?.reported ?? 0;
  const hasLargeText = useHasLargeText();
  const badge = count > 0 && (
    <Badge color="warning" label={t('profile.editor.reports', { count })} />
  );
  return (
    <View className="rounded-group border border-accent/40 bg-accent/10">
      <ListRow
        icon={ShieldCheck}
        title={t('profile.editor.title')}
        subtitle={t('profile.editor.subtitle')}
        trailing={!hasLargeText && badge}
        hasChevron
        onPress={() => navigation.navigate('Editor')}
      >
        {hasLargeText && <View className="items-start">{badge}</View>}
      </ListRow>
    </View>
  );
}
