import type { LucideIcon } from 'lucide-react-native';
import Castle from 'lucide-react-native/icons/castle';
import Drama from 'lucide-react-native/icons/drama';
import Image from 'lucide-react-native/icons/image';
import Landmark from 'lucide-react-native/icons/landmark';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Music from 'lucide-react-native/icons/music';
import Palette from 'lucide-react-native/icons/palette';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Scissors from 'lucide-react-native/icons/scissors';
import type { EventCategory, VenueType } from '@/api/generated/types.gen';
import type { ColorName } from './tokens';

export interface CategoryStyle {
  icon: LucideIcon;
  color: ColorName;
}

export const venueTypeStyles: Record<VenueType, CategoryStyle> = {
  museum: { icon: Landmark, color: 'orange' },
  theater: { icon: Drama, color: 'rose' },
  gallery: { icon: Palette, color: 'violet' },
  workshop: { icon: Scissors, color: 'green' },
  creative_space: { icon: Lightbulb, color: 'teal' },
  monument: { icon: Castle, color: 'blue' },
};

export const eventCategoryStyles: Record<EventCategory, CategoryStyle> = {
  exhibition: { icon: Image, color: 'violet' },
  concert: { icon: Music, color: 'orange' },
  performance: { icon: Drama, color: 'rose' },
  festival: { icon: PartyPopper, color: 'green' },
};
