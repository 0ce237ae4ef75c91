import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { VenueType, type EditorVenue } from '@/api/generated/types.gen';
import { FormTextField } from '@/components/forms/FormTextField';
import { venueTypeStyles } from '@/theme/categories';
import { ChipField } from '../form/ChipField';
import { FormControl } from '../form/FormControl';
import { FormLayout } from '../form/FormLayout';
import { ImagesField } from '../form/ImagesField';
import { LinkField } from '../form/LinkField';
import { LocalizedField } from '../form/LocalizedField';
import { ONE_LINE_STYLE } from '../form/LocalizedInput';
import { RegionField } from '../form/RegionField';
import { useRecordForm } from '../form/useRecordForm';
import { PositionField } from './PositionField';
import { MAX_PHOTO_COUNT, venueDefinition } from './venueDefinition';

export function VenueForm({ venue }: { venue: EditorVenue | null }): ReactNode {
  const { t } = useTranslation();
  const recordForm = useRecordForm(venueDefinition, venue);
  const {
    form: { control, getValues },
    language,
    images,
  } = recordForm;
  const textProps = { control, language };
  const type = useWatch({ control, name: 'type' });
  const typeOptions = Object.values(VenueType).map(value => ({
    value,
    label: t(`venueTypes.${value}`),
    style: venueTypeStyles[value],
  }));

  return (
    <FormLayout recordForm={recordForm}>
      <LocalizedField {...textProps} name="name" label={t('editor.fields.name')} />
      <LocalizedField
        {...textProps}
        name="description"
        label={t('editor.fields.description')}
        multiline
      />
      <FormControl control={control} name="type">
        {field => <ChipField {...field} label={t('editor.venue.type')} options={typeOptions} />}
      </FormControl>
      <FormControl control={control} name="position">
        {field => <PositionField {...field} type={type} />}
      </FormControl>
      <FormControl control={control} name="photoKeys">
        {field => (
          <ImagesField
            {...field}
            label={t('editor.fields.photos')}
            maxCount={MAX_PHOTO_COUNT}
            images={images}
            getValue={() => getValues('photoKeys')}
          />
        )}
      </FormControl>
      <FormControl control={control} name="region">
        {field => <RegionField {...field} />}
      </FormControl>
      <LocalizedField {...textProps} name="address" label={t('editor.venue.address')} />
      <LocalizedField
        {...textProps}
        name="hours"
        label={t('editor.venue.hours')}
        multiline
        style={ONE_LINE_STYLE}
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('editor.venue.phone')}
        note={t('editor.form.optional')}
        inputMode="tel"
        placeholder="+996 312 000000"
      />
      <LinkField control={control} name="website" label={t('editor.venue.website')} />
      <FormTextField
        control={control}
        name="searchAliases"
        label={t('editor.venue.aliases')}
        placeholder={t('editor.venue.aliasesHint')}
        multiline
      />
    </FormLayout>
  );
}
