import type {
  EditorEvent,
  EditorListItem,
  EditorTour,
  EditorVenue,
  ImportReport,
  Scene,
} from '@/api/generated/types.gen';
import { createText } from './venues';

const RECORD_FIELDS = {
  version: 1,
  status: 'published',
  updatedAt: '2027-01-10T06:00:00Z',
  lastChange: { editorName: 'Aida', changedAt: '2027-01-10T06:00:00Z', action: 'updated' },
} as const;

export function createEditorVenue(overrides: Partial<EditorVenue> = {}): EditorVenue {
  return {
    ...RECORD_FIELDS,
    id: 'v1',
    name: { ru: 'Исторический музей', ky: 'Тарых музейи', en: 'History Museum' },
    type: 'museum',
    region: 'bishkek',
    lat: 42.8777,
    lon: 74.6038,
    description: createText(''),
    address: createText(''),
    hours: createText(''),
    phone: null,
    website: null,
    photoKeys: [],
    searchAliases: [],
    tourId: null,
    ratingAvg: 0,
    reviewCount: 0,
    ...overrides,
  };
}

export function createEditorEvent(overrides: Partial<EditorEvent> = {}): EditorEvent {
  return {
    ...RECORD_FIELDS,
    id: 'e1',
    venueId: 'v1',
    venueName: createText('Philharmonic'),
    title: createText('Komuz Evening'),
    description: createText(''),
    category: 'concert',
    startsAt: '2040-01-16T12:00:00Z',
    endsAt: '2040-01-16T14:00:00Z',
    isFree: false,
    priceKgs: 600,
    posterKey: null,
    ticketUrl: null,
    ageLimit: null,
    ...overrides,
  };
}

/** Returns a scene whose id, title and panorama key are all `name`. */
export function createNamedScene(name: string, overrides: Partial<Scene> = {}): Scene {
  return {
    id: name,
    title: createText(name),
    panoramaKey: name,
    initialYaw: 0,
    hotspots: [],
    ...overrides,
  };
}

export function createEditorTour(overrides: Partial<EditorTour> = {}): EditorTour {
  return {
    ...RECORD_FIELDS,
    id: 't1',
    venueId: 'v1',
    venueName: createText('History Museum'),
    scenes: [createNamedScene('Hall'), createNamedScene('Yard')],
    ...overrides,
  };
}

export function createListItem(overrides: Partial<EditorListItem> = {}): EditorListItem {
  return {
    ...RECORD_FIELDS,
    id: 'v1',
    title: createText('History Museum'),
    coverKey: null,
    missingLanguages: [],
    venueType: 'museum',
    category: null,
    section: null,
    startsAt: null,
    venueName: null,
    ...overrides,
  };
}

export function createImportReport(overrides: Partial<ImportReport> = {}): ImportReport {
  return {
    isApplied: false,
    createdCount: 1,
    updatedCount: 0,
    unchangedCount: 0,
    errorCount: 0,
    changes: [{ row: 2, action: 'create', title: 'Дом ремёсел', columns: [] }],
    errors: [],
    ignoredColumns: [],
    ...overrides,
  };
}
