import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ModerationCounts } from '@/api/generated/types.gen';
import { ModerationQueue } from '@/api/generated/types.gen';
import { useModerationCounts } from '@/components/reviews/useModerationCounts';
import { SectionTabs } from '@/components/ui/SectionTabs';
import { joinDetails } from '@/i18n/useFormat';

const COUNT_FIELDS: Record<ModerationQueue, keyof ModerationCounts> = {
  reported: 'reported',
  few_reports: 'fewReports',
  hidden: 'hidden',
};

interface QueueTabsProps {
  queue: ModerationQueue;
  onChange: (queue: ModerationQueue) => void;
}

export function QueueTabs({ queue, onChange }: QueueTabsProps): ReactNode {
  const { t } = useTranslation();
  const counts = useModerationCounts();
  const options = Object.values(ModerationQueue).map(value => {
    const count = counts?.[COUNT_FIELDS[value]] ?? 0;
    return {
      value,
      label: joinDetails(t(`moderation.queues.${value}`), count > 0 && String(count)),
    };
  });
  return <SectionTabs options={options} value={queue} onChange={onChange} />;
}
