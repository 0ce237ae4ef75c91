import { useMutation } from '@tanstack/react-query';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { reportReviewMutation } from '@/api/generated/@tanstack/react-query.gen';
import type { Review } from '@/api/generated/types.gen';
import { ReportReason } from '@/api/generated/types.gen';
import { showErrorToast } from '@/components/errorMessages';
import { Button } from '@/components/ui/Button';
import { Group } from '@/components/ui/Group';
import { RadioRow } from '@/components/ui/RadioRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/toast';

interface ReportSheetProps {
  /** The sheet is open while this is set. */
  review: Review | null;
  onClose: () => void;
}

export function ReportSheet({ review, onClose }: ReportSheetProps): ReactNode {
  const { t } = useTranslation();
  const [reason, setReason] = useState<ReportReason | null>(null);
  const report = useMutation({
    ...reportReviewMutation(),
    onSuccess: () => {
      closeSheet();
      showToast(t('reviews.report.done'), { icon: Flag });
    },
    onError: showErrorToast,
  });

  function closeSheet(): void {
    setReason(null);
    onClose();
  }

  function sendReport(): void {
    if (review && reason) report.mutate({ path: { id: review.id }, body: { reason } });
  }

  return (
    <Sheet isOpen={review !== null} onClose={closeSheet} title={t('reviews.report.title')}>
      <Text color="onSurfaceVariant">{t('reviews.report.message')}</Text>
      <View role="radiogroup" aria-label={t('reviews.report.title')} className="py-2">
        <Group>
          {Object.values(ReportReason).map(option => (
            <RadioRow
              key={option}
              title={t(`reviews.reasons.${option}`)}
              subtitle={t(`reviews.reasonHints.${option}`)}
              isSelected={option === reason}
              onSelect={() => setReason(option)}
            />
          ))}
        </Group>
      </View>
      <Button
        label={t('reviews.report.send')}
        isDisabled={reason === null}
        isBusy={report.isPending}
        onPress={sendReport}
      />
    </Sheet>
  );
}
