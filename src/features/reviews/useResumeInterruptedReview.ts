import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { reportStorageFailure } from '@/offline/storage/failure';
import { useSessionStore } from '@/stores/session';
import { takePickerMarker } from './draft/pickerMarker';

/** At startup, reopens the review editor if the app was ended behind its camera or gallery. */
export function useResumeInterruptedReview(): void {
  const navigation = useNavigation();

  useEffect(() => {
    const userId = useSessionStore.getState().dataOwnerId;
    if (!userId) return;
    takePickerMarker(userId).then(venueId => {
      if (!venueId) return;
      navigation.navigate('Venue', { venueId });
      navigation.navigate('ReviewEditor', { venueId, hasPendingPicker: true });
    }, reportStorageFailure);
  }, [navigation]);
}
