import { randomUUID } from 'node:crypto';
import { addHours } from 'date-fns/addHours';
import type {
  ArticleCreate,
  EditorArticle,
  EditorEvent,
  EditorTour,
  EditorVenue,
  EventCreate,
  LocalizedText,
  Session,
  TourCreate,
  VenueCreate,
} from '@/api/generated/types.gen';
import { postRecord } from '../api';
import { uploadImage } from './images';

/** Returns `text` in all three languages, so that no screen marks it as untranslated. */
export function createText(text: string): LocalizedText {
  return { ru: text, ky: text, en: text };
}

/** Creates a published museum in central Bishkek. */
export function createVenue(
  editor: Session,
  overrides: Partial<VenueCreate> = {},
): Promise<EditorVenue> {
  const fields: VenueCreate = {
    name: { ru: 'Исторический музей', ky: 'Тарых музейи', en: 'History Museum' },
    description: createText('Exhibits from the Bronze Age to the present.'),
    address: createText('Ala-Too Square'),
    hours: createText('10:00–18:00'),
    type: 'museum',
    region: 'bishkek',
    lat: 42.8777,
    lon: 74.6037,
    status: 'published',
    ...overrides,
  };
  return postRecord('/editor/venues', fields, editor);
}

/** Creates a published free concert of two hours that starts in 24 hours. */
export function createEvent(
  editor: Session,
  overrides: Partial<EventCreate> & { venueId: string },
): Promise<EditorEvent> {
  const startsAt = overrides.startsAt ?? addHours(new Date(), 24).toISOString();
  const fields: EventCreate = {
    title: { ru: 'Вечер комуза', ky: 'Комуз кечеси', en: 'Komuz Evening' },
    description: createText('Melodies from every region.'),
    category: 'concert',
    startsAt,
    endsAt: addHours(startsAt, 2).toISOString(),
    isFree: true,
    status: 'published',
    ...overrides,
  };
  return postRecord('/editor/events', fields, editor);
}

/** Returns "Entrance" and "Main hall", each with a hotspot straight ahead to the other. */
async function createLinkedScenes(editor: Session): Promise<TourCreate['scenes']> {
  const [entranceId, hallId] = [randomUUID(), randomUUID()];
  const links = [
    { id: entranceId, title: 'Entrance', toSceneId: hallId, blue: 40 },
    { id: hallId, title: 'Main hall', toSceneId: entranceId, blue: 220 },
  ];
  return Promise.all(
    links.map(async ({ id, title, toSceneId, blue }) => ({
      id,
      title: createText(title),
      panoramaKey: await uploadImage(editor, {
        imageType: 'panorama',
        getColor: (x, y) => [255 * x, 255 * y, blue],
      }),
      initialYaw: 0,
      hotspots: [{ toSceneId, yaw: 0, pitch: 0 }],
    })),
  );
}

/** Creates a published tour, by default of two linked scenes. */
export async function createTour(
  editor: Session,
  overrides: Partial<TourCreate> & { venueId: string },
): Promise<EditorTour> {
  const scenes = overrides.scenes ?? (await createLinkedScenes(editor));
  const fields: TourCreate = { status: 'published', ...overrides, scenes };
  return postRecord('/editor/tours', fields, editor);
}

/** Creates a published article in the UNESCO section. */
export function createArticle(
  editor: Session,
  overrides: Partial<ArticleCreate> = {},
): Promise<EditorArticle> {
  const fields: ArticleCreate = {
    title: { ru: 'Сулайман-Тоо', ky: 'Сулайман-Тоо', en: 'Sulaiman-Too' },
    body: createText('A sacred mountain above Osh.\n\nPilgrims have climbed it for centuries.'),
    section: 'unesco',
    status: 'published',
    ...overrides,
  };
  return postRecord('/editor/articles', fields, editor);
}
