import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';

interface EventLinkProps extends Omit<TouchableProps, 'onPress'> {
  eventId: string;
}

export function EventLink({ eventId, ...props }: EventLinkProps): ReactNode {
  const navigation = useNavigation();
  return <Touchable onPress={() => navigation.navigate('Event', { eventId })} {...props} />;
}
