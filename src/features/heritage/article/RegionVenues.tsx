import { useNavigation } from '@react-navigation/native';
import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Region } from '@/api/generated/types.gen';
import { Divider } from '@/components/ui/Group';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { VenueRow } from '@/components/VenueRow';
import { getDistanceKm } from '@/geo/coordinates';
import { useCoordinates } from '@/stores/location';
import { useRegionVenues } from '../useRegionVenues';

/** The rows are not virtualized, and a region can have hundreds of venues. */
const INITIAL_ROW_COUNT = 5;
const ROW_COUNT_STEP = 15;

export function RegionVenues({ region }: { region: Region }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const coordinates = useCoordinates();
  const venues = useRegionVenues(region);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);

  if (!venues?.length) return null;
  return (
    <View>
      <SectionHeader
        title={t('heritage.regionVenues')}
        trailing={
          <Text variant="small" color="onSurfaceMuted">
            {t('counts.venues', { count: venues.length })}
          </Text>
        }
      />
      {venues.slice(0, rowCount).map((venue, index) => (
        <Fragment key={venue.id}>
          {index > 0 && <Divider />}
          <VenueRow
            venue={venue}
            distanceKm={coordinates && getDistanceKm(coordinates, venue)}
            onPress={() => navigation.navigate('Venue', { venueId: venue.id })}
          />
        </Fragment>
      ))}
      {venues.length > rowCount && (
        <TextButton
          label={t('common.showMore')}
          onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
          className="self-center"
        />
      )}
    </View>
  );
}
