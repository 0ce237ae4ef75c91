import type { Article, Event, Venue } from '@/api/generated/types.gen';
import type { OfflineStorage } from '../offlineStorage';
import type { ItemReference, MediaFile } from '../storage/names';
import { getItemName, getVenueEventsName, getVenueReviewsName } from '../storage/names';
import type { StoredResponse } from './persister';

type ImageFields = Partial<
  Pick<Venue, 'photoKeys'> & Pick<Event, 'posterKey'> & Pick<Article, 'imageKeys'>
>;

/** A tour has none here: the viewer stores each scene that is opened. */
function listImages({ kind }: ItemReference, data: ImageFields): MediaFile[] {
  const keys = data.photoKeys ?? data.imageKeys ?? (data.posterKey ? [data.posterKey] : []);
  return keys.map(key => ({ key, size: 'preview', kind: kind === 'article' ? kind : 'venue' }));
}

/** Stores the images that the screen has not shown yet, such as the rest of a carousel. */
async function prefetchImages(storage: OfflineStorage, images: MediaFile[]): Promise<void> {
  // An image that fails here is requested again when it is shown.
  for (const image of images) await storage.media.fetchUri(image).catch(() => null);
}

/** A venue, event, tour or article, which may be both cached and downloaded. */
export function createStoredItem(storage: OfflineStorage, item: ItemReference): StoredResponse {
  const name = getItemName(item);
  return {
    async read() {
      const [cached, downloaded] = await Promise.all([
        storage.items.read(item),
        storage.files.readRecord(name),
      ]);
      if (!cached || !downloaded) return (cached ?? downloaded)?.data;
      // A newer version of a tour may have scenes that the download lacks.
      const prefersCached = item.kind !== 'tour' && cached.savedAt > downloaded.savedAt;
      return (prefersCached ? cached : downloaded).data;
    },
    async write(data) {
      void prefetchImages(storage, listImages(item, data as ImageFields));
      await storage.items.write(item, data);
    },
    async remove() {
      const venueLists = [getVenueReviewsName(item.id), getVenueEventsName(item.id)];
      await storage.items.remove(item);
      await storage.files.remove([name, ...(item.kind === 'venue' ? venueLists : [])]);
      await storage.downloadList.excludeFile(name);
    },
  };
}
