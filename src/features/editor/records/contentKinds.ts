import { StackActions, type NavigationAction } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Landmark from 'lucide-react-native/icons/landmark';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import {
  listEditorArticlesInfiniteOptions,
  listEditorEventsInfiniteOptions,
  listEditorToursInfiniteOptions,
  listEditorVenuesInfiniteOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import type { ContentStatus } from '@/api/generated/types.gen';
import type { EntityType } from '@/api/invalidation';
import {
  articleApi,
  eventApi,
  tourApi,
  updateRecordStatus,
  venueApi,
  type EditorRecord,
} from './recordApi';

export const CONTENT_KINDS = ['venues', 'events', 'tours', 'articles'] as const;

export type ContentKind = (typeof CONTENT_KINDS)[number];

interface ContentKindDefinition {
  icon: LucideIcon;
  entityType: EntityType;
  formRoute: 'VenueForm' | 'EventForm' | 'TourForm' | 'ArticleForm';
  createListOptions: typeof listEditorVenuesInfiniteOptions;
  updateStatus: (id: string, status: ContentStatus) => Promise<EditorRecord | null>;
  /** Returns the action that opens the record's screen as visitors see it. */
  createViewAction: (id: string) => NavigationAction;
}

export const contentKinds: Record<ContentKind, ContentKindDefinition> = {
  venues: {
    icon: Landmark,
    entityType: 'venue',
    formRoute: 'VenueForm',
    createListOptions: listEditorVenuesInfiniteOptions,
    updateStatus: (id, status) => updateRecordStatus(venueApi, id, status),
    createViewAction: venueId => StackActions.push('Venue', { venueId }),
  },
  events: {
    icon: CalendarDays,
    entityType: 'event',
    formRoute: 'EventForm',
    createListOptions: listEditorEventsInfiniteOptions,
    updateStatus: (id, status) => updateRecordStatus(eventApi, id, status),
    createViewAction: eventId => StackActions.push('Event', { eventId }),
  },
  tours: {
    icon: Rotate3d,
    entityType: 'tour',
    formRoute: 'TourForm',
    createListOptions: listEditorToursInfiniteOptions,
    updateStatus: (id, status) => updateRecordStatus(tourApi, id, status),
    createViewAction: tourId => StackActions.push('Tour', { tourId }),
  },
  articles: {
    icon: ScrollText,
    entityType: 'article',
    formRoute: 'ArticleForm',
    createListOptions: listEditorArticlesInfiniteOptions,
    updateStatus: (id, status) => updateRecordStatus(articleApi, id, status),
    createViewAction: articleId => StackActions.push('Article', { articleId }),
  },
};
