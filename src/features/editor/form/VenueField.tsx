import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getEditorVenueOptions } from '@/api/generated/@tanstack/react-query.gen';
import type { EditorListItem, EditorVenue, LocalizedText } from '@/api/generated/types.gen';
import { Text } from '@/components/ui/Text';
import { useLocalize } from '@/i18n/localize';
import { SelectField } from './SelectField';
import { VenuePicker } from './VenuePicker';

interface VenueFieldProps {
  value: string | null;
  onChange: (venueId: string | null) => void;
  /** The name of the venue that the loaded record points to, shown until that venue has loaded. */
  savedName: LocalizedText | null | undefined;
  error?: string;
  isOptional?: boolean;
  /** Returns why the record cannot be saved with `venue`, as soon as that venue is chosen. */
  getVenueError?: (venue: EditorVenue) => string | undefined;
}

export function VenueField({
  value,
  onChange,
  savedName,
  error,
  isOptional,
  getVenueError,
}: VenueFieldProps): ReactNode {
  const { t } = useTranslation();
  const localize = useLocalize();
  const [isOpen, setIsOpen] = useState(false);
  const [pickedVenue, setPickedVenue] = useState<EditorListItem | null>(null);
  const shownVenue = pickedVenue?.id === value ? pickedVenue : null;
  const { data: fetchedVenue } = useQuery({
    ...getEditorVenueOptions({ path: { id: value ?? '' } }),
    enabled: value !== null,
    staleTime: 0,
  });
  const name = shownVenue?.title ?? fetchedVenue?.name ?? savedName;
  const status = (shownVenue ?? fetchedVenue)?.status;

  function pickVenue(venue: EditorListItem): void {
    setIsOpen(false);
    setPickedVenue(venue);
    onChange(venue.id);
  }

  return (
    <View className="gap-1.5">
      <SelectField
        label={t('editor.fields.venue')}
        text={value && name ? localize(name).text : null}
        onPress={() => setIsOpen(true)}
        onClear={isOptional ? () => onChange(null) : undefined}
        error={error ?? (fetchedVenue && getVenueError?.(fetchedVenue))}
      />
      {status && status !== 'published' && (
        <Text variant="small" color="warning">
          {t('editor.form.venueHidden')}
        </Text>
      )}
      {isOpen && <VenuePicker onPick={pickVenue} onClose={() => setIsOpen(false)} />}
    </View>
  );
}
