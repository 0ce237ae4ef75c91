import { getApiError } from '@/api/errors';
import * as sdk from '@/api/generated/sdk.gen';
import type {
  ArticleUpdate,
  EditorArticle,
  EditorEvent,
  EditorTour,
  EditorVenue,
  EventStatus,
  EventUpdate,
  LastChange,
  TourUpdate,
  VenueUpdate,
} from '@/api/generated/types.gen';
import { confirmVenueUnpublish } from './confirmVenueUnpublish';

/** What the records of all four kinds have in common. */
export interface EditorRecord {
  id: string;
  version: number;
  status: EventStatus;
  lastChange: LastChange | null;
}

export type RecordInput<Update> = Omit<Update, 'version'>;

export interface RecordApi<Saved, Input> {
  fetchRecord: (id: string) => Promise<Saved>;
  createRecord: (recordId: string, body: Input) => Promise<Saved>;
  /** Resolves to null when the editor declines a warning, and nothing is saved. */
  updateRecord: (id: string, body: Input & { version: number }) => Promise<Saved | null>;
}

const OPTIONS = { throwOnError: true } as const;

async function readData<Data>(request: Promise<{ data: Data }>): Promise<Data> {
  return (await request).data;
}

async function updateVenue(id: string, body: VenueUpdate): Promise<EditorVenue | null> {
  const request = { ...OPTIONS, path: { id }, body };
  try {
    return await readData(sdk.updateVenue(request));
  } catch (error) {
    const { code, details } = getApiError(error);
    if (code !== 'venue_has_events') throw error;
    if (!(await confirmVenueUnpublish(details?.events ?? []))) return null;
    return readData(sdk.updateVenue({ ...request, query: { confirmUnpublish: true } }));
  }
}

export const venueApi: RecordApi<EditorVenue, RecordInput<VenueUpdate>> = {
  fetchRecord: id => readData(sdk.getEditorVenue({ ...OPTIONS, path: { id } })),
  createRecord: (recordId, body) =>
    readData(sdk.createVenue({ ...OPTIONS, query: { recordId }, body })),
  updateRecord: updateVenue,
};

export const eventApi: RecordApi<EditorEvent, RecordInput<EventUpdate>> = {
  fetchRecord: id => readData(sdk.getEditorEvent({ ...OPTIONS, path: { id } })),
  createRecord: (recordId, body) =>
    readData(sdk.createEvent({ ...OPTIONS, query: { recordId }, body })),
  updateRecord: (id, body) => readData(sdk.updateEvent({ ...OPTIONS, path: { id }, body })),
};

export const tourApi: RecordApi<EditorTour, RecordInput<TourUpdate>> = {
  fetchRecord: id => readData(sdk.getEditorTour({ ...OPTIONS, path: { id } })),
  createRecord: (recordId, body) =>
    readData(sdk.createTour({ ...OPTIONS, query: { recordId }, body })),
  updateRecord: (id, body) => readData(sdk.updateTour({ ...OPTIONS, path: { id }, body })),
};

export const articleApi: RecordApi<EditorArticle, RecordInput<ArticleUpdate>> = {
  fetchRecord: id => readData(sdk.getEditorArticle({ ...OPTIONS, path: { id } })),
  createRecord: (recordId, body) =>
    readData(sdk.createArticle({ ...OPTIONS, query: { recordId }, body })),
  updateRecord: (id, body) => readData(sdk.updateArticle({ ...OPTIONS, path: { id }, body })),
};

/** Creates the record, or updates the one that an earlier attempt with a lost response created. */
export async function saveNewRecord<Saved, Input>(
  api: RecordApi<Saved, Input>,
  id: string,
  body: Input,
): Promise<Saved | null> {
  try {
    return await api.createRecord(id, body);
  } catch (error) {
    if (getApiError(error).code !== 'stale_version') throw error;
    return api.updateRecord(id, { ...body, version: 1 });
  }
}

/** Saves the record's current fields again with another `status`. */
export async function updateRecordStatus<Saved extends EditorRecord>(
  api: Omit<RecordApi<Saved, NoInfer<Saved>>, 'createRecord'>,
  id: string,
  status: Saved['status'],
): Promise<EditorRecord | null> {
  return api.updateRecord(id, { ...(await api.fetchRecord(id)), status });
}
