import { useQueryClient } from '@tanstack/react-query';
import MessageSquareOff from 'lucide-react-native/icons/message-square-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { User } from '@/api/generated/types.gen';
import { invalidateOperations } from '@/api/invalidation';
import { Group } from '@/components/ui/Group';
import { useTabListPadding } from '@/components/ui/insets';
import { ListRow } from '@/components/ui/ListRow';
import { StatusBarScrim } from '@/components/ui/StatusBarScrim';
import { usePullToRefresh } from '@/components/usePullToRefresh';
import { EditorAreaRow } from './EditorAreaRow';
import { ProfileCounts } from './ProfileCounts';
import { ProfileHeader } from './ProfileHeader';
import { PublisherFooter } from './PublisherFooter';

export function UserProfile({ user, children }: { user: User; children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const paddingBottom = useTabListPadding();
  const refreshControl = usePullToRefresh(() =>
    invalidateOperations(queryClient, [
      'getMe',
      'getMyStatistics',
      'listMyReviews',
      'getModerationCounts',
    ]),
  );
  return (
    <View className="flex-1 bg-background">
      <ScrollView refreshControl={refreshControl}>
        <ProfileHeader user={user} />
        <View className="gap-2.5 px-screenMargin pt-2.5" style={{ paddingBottom }}>
          <ProfileCounts />
          {user.role === 'editor' && <EditorAreaRow />}
          {user.isSuspended && (
            <Group>
              <ListRow
                icon={MessageSquareOff}
                title={t('errors.account_suspended')}
                subtitle={t('profile.suspendedHint')}
                isDestructive
              />
            </Group>
          )}
          {children}
          <PublisherFooter />
        </View>
      </ScrollView>
      <StatusBarScrim />
    </View>
  );
}
