import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EventCategory, type EditorEvent } from '@/api/generated/types.gen';
import { FormTextField } from '@/components/forms/FormTextField';
import { Group } from '@/components/ui/Group';
import { Switch } from '@/components/ui/Switch';
import { eventCategoryStyles } from '@/theme/categories';
import { ChipField } from '../form/ChipField';
import { FormControl } from '../form/FormControl';
import { FormLayout } from '../form/FormLayout';
import { ImagesField } from '../form/ImagesField';
import { LinkField } from '../form/LinkField';
import { LocalizedField } from '../form/LocalizedField';
import { useRecordForm } from '../form/useRecordForm';
import { VenueField } from '../form/VenueField';
import { AddDatesButton } from './AddDatesButton';
import { eventDefinition } from './eventDefinition';
import { TimesField } from './TimesField';

interface EventFormProps {
  event: EditorEvent | null;
  /** Starts a new draft with the fields of `event`. */
  isDuplicate: boolean;
}

export function EventForm({ event, isDuplicate }: EventFormProps): ReactNode {
  const { t } = useTranslation();
  const recordForm = useRecordForm(eventDefinition, isDuplicate ? null : event, {
    initialValues: isDuplicate ? eventDefinition.createValues(event) : undefined,
  });
  const {
    form: { control },
    record,
    language,
    images,
    hasUnsavedChanges,
  } = recordForm;
  const textProps = { control, language };
  const isFree = useWatch({ control, name: 'isFree' });
  const categoryOptions = Object.values(EventCategory).map(value => ({
    value,
    label: t(`eventCategories.${value}`),
    style: eventCategoryStyles[value],
  }));

  return (
    <FormLayout recordForm={recordForm}>
      <LocalizedField {...textProps} name="title" label={t('editor.fields.eventTitle')} />
      <LocalizedField
        {...textProps}
        name="description"
        label={t('editor.fields.description')}
        multiline
      />
      <FormControl control={control} name="category">
        {field => (
          <ChipField {...field} label={t('editor.event.category')} options={categoryOptions} />
        )}
      </FormControl>
      <FormControl control={control} name="venueId">
        {field => <VenueField {...field} savedName={(record ?? event)?.venueName} />}
      </FormControl>
      <FormControl control={control} name="times">
        {field => <TimesField {...field} />}
      </FormControl>
      <AddDatesButton event={hasUnsavedChanges ? null : record} />
      <FormControl control={control} name="isFree">
        {({ value, onChange }) => (
          <Group>
            <Switch
              label={t('editor.event.free')}
              isOn={value}
              onChange={onChange}
              className="px-4 py-1"
            />
          </Group>
        )}
      </FormControl>
      {!isFree && (
        <FormTextField
          control={control}
          name="priceKgs"
          label={t('editor.event.price')}
          placeholder={t('editor.event.priceHint')}
          inputMode="numeric"
        />
      )}
      <LinkField control={control} name="ticketUrl" label={t('editor.event.ticketUrl')} />
      <FormTextField
        control={control}
        name="ageLimit"
        label={t('editor.event.ageLimit')}
        note={t('editor.form.optional')}
        inputMode="numeric"
      />
      <FormControl control={control} name="posterKey">
        {({ value, onChange, error }) => (
          <ImagesField
            label={t('editor.event.poster')}
            maxCount={1}
            images={images}
            value={value ? [value] : []}
            getValue={() => []}
            onChange={([key = null]) => onChange(key)}
            error={error}
          />
        )}
      </FormControl>
    </FormLayout>
  );
}
