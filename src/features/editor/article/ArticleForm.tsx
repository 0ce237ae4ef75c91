import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ArticleSection, type EditorArticle } from '@/api/generated/types.gen';
import { FormTextField } from '@/components/forms/FormTextField';
import { Switch } from '@/components/ui/Switch';
import { ChipField } from '../form/ChipField';
import { FormControl } from '../form/FormControl';
import { FormLayout } from '../form/FormLayout';
import { ImagesField } from '../form/ImagesField';
import { LocalizedField } from '../form/LocalizedField';
import { RegionField } from '../form/RegionField';
import { useRecordForm } from '../form/useRecordForm';
import { VenueField } from '../form/VenueField';
import { MAX_IMAGE_COUNT, articleDefinition } from './articleDefinition';

export function ArticleForm({ article }: { article: EditorArticle | null }): ReactNode {
  const { t } = useTranslation();
  const recordForm = useRecordForm(articleDefinition, article);
  const {
    form: { control, getValues },
    record,
    language,
    images,
  } = recordForm;
  const textProps = { control, language };
  const section = useWatch({ control, name: 'section' });
  const sectionOptions = Object.values(ArticleSection).map(value => ({
    value,
    label: t(`articleSections.${value}`),
  }));

  return (
    <FormLayout recordForm={recordForm}>
      <LocalizedField {...textProps} name="title" label={t('editor.fields.articleTitle')} />
      <FormControl control={control} name="section">
        {field => (
          <ChipField {...field} label={t('editor.article.section')} options={sectionOptions} />
        )}
      </FormControl>
      <LocalizedField
        {...textProps}
        name="topic"
        label={t('editor.article.topic')}
        note={t('editor.form.optional')}
        placeholder={t('editor.article.topicHint')}
      />
      <LocalizedField
        {...textProps}
        name="body"
        label={t('editor.article.body')}
        note={t('editor.article.subheadingHint')}
        placeholder={t('editor.article.bodyHint')}
        multiline
        className="max-h-80"
        numberOfLines={10}
      />
      <FormControl control={control} name="imageKeys">
        {field => (
          <ImagesField
            {...field}
            label={t('editor.fields.photos')}
            maxCount={MAX_IMAGE_COUNT}
            images={images}
            getValue={() => getValues('imageKeys')}
          />
        )}
      </FormControl>
      <FormTextField
        control={control}
        name="year"
        label={t('editor.article.year')}
        note={section === 'chronology' ? undefined : t('editor.form.optional')}
        inputMode="numeric"
        trailing={
          <FormControl control={control} name="isBeforeCommonEra">
            {({ value, onChange }) => (
              <Switch
                label={t('editor.article.beforeCommonEra')}
                isOn={value}
                onChange={onChange}
                className="px-3"
              />
            )}
          </FormControl>
        }
      />
      <FormControl control={control} name="region">
        {field => <RegionField {...field} isOptional={section !== 'regions'} />}
      </FormControl>
      <FormControl control={control} name="venueId">
        {field => <VenueField {...field} isOptional savedName={record?.venueName} />}
      </FormControl>
    </FormLayout>
  );
}
