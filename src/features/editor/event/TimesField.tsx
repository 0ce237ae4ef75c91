import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/ui/Field';
import { moveStart, type EventTimes } from './eventTimes';
import { InstantField } from './InstantField';

interface TimesFieldProps {
  value: EventTimes;
  onChange: (times: EventTimes) => void;
  error?: string;
}

export function TimesField({ value, onChange, error }: TimesFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Field label={t('editor.event.times')} note={t('editor.event.bishkekTime')} error={error}>
      <InstantField
        dayLabel={t('editor.event.startDay')}
        timeLabel={t('editor.event.startTime')}
        value={value.startsAt}
        onChange={startsAt => onChange(moveStart(value, startsAt))}
      />
      <InstantField
        dayLabel={t('editor.event.endDay')}
        timeLabel={t('editor.event.endTime')}
        value={value.endsAt}
        onChange={endsAt => onChange({ ...value, endsAt })}
      />
    </Field>
  );
}
