import { useNavigation } from '@react-navigation/native';
import { useRequireConnection } from '@/components/useRequireConnection';
import { requestSignIn } from '@/stores/signInRequest';

/** Returns a function that opens the editor of a venue's review, after sign-in for a guest. */
export function useOpenReviewEditor(): (venueId: string) => void {
  const navigation = useNavigation();
  const requireConnection = useRequireConnection();
  return requireConnection(async (venueId: string) => {
    if (await requestSignIn('review')) navigation.navigate('ReviewEditor', { venueId });
  });
}
