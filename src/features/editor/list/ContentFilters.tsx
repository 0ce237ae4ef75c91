import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getEditorCountsOptions } from '@/api/generated/@tanstack/react-query.gen';
import type { EventStatus } from '@/api/generated/types.gen';
import { Chip, ChipRow } from '@/components/ui/Chip';
import type { ContentKind } from '../records/contentKinds';
import { MissingLanguageChip } from './MissingLanguageChip';
import type { ContentFilter } from './useContentList';

interface ContentFiltersProps {
  kind: ContentKind;
  filter: ContentFilter;
  onChange: (filter: ContentFilter) => void;
}

function appendCount(label: string, count: number | undefined): string {
  return count === undefined ? label : `${label} ${count}`;
}

export function ContentFilters({ kind, filter, onChange }: ContentFiltersProps): ReactNode {
  const { t } = useTranslation();
  const counts = useQuery({ ...getEditorCountsOptions(), staleTime: 0 }).data?.[kind];
  const cancelledCount =
    counts && counts.total - counts.draft - counts.published - counts.unpublished;

  function renderStatusChip(status: EventStatus | undefined, count: number | undefined): ReactNode {
    return (
      <Chip
        label={appendCount(status ? t(`editor.filters.${status}`) : t('common.all'), count)}
        isSelected={filter.status === status}
        onPress={() => onChange({ ...filter, status })}
      />
    );
  }

  return (
    <ChipRow>
      {renderStatusChip(undefined, counts?.total)}
      {renderStatusChip('draft', counts?.draft)}
      <MissingLanguageChip
        label={appendCount(t('editor.filters.untranslated'), counts?.untranslated)}
        value={filter.missingLanguage}
        onChange={missingLanguage => onChange({ ...filter, missingLanguage })}
      />
      {renderStatusChip('published', counts?.published)}
      {renderStatusChip('unpublished', counts?.unpublished)}
      {kind === 'events' && renderStatusChip('cancelled', cancelledCount)}
    </ChipRow>
  );
}
