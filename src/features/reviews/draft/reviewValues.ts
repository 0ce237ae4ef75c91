import type { TFunction } from 'i18next';
import { z } from 'zod';
import { ReviewInputSchema } from '@/api/generated/schemas.gen';
import type { Review, ReviewInput } from '@/api/generated/types.gen';
import { createTextSchema } from '@/components/forms/textSchema';

const limits = ReviewInputSchema.properties;

export const MAX_TEXT_LENGTH = limits.text.maxLength;
export const MAX_PHOTO_COUNT = limits.photoKeys.maxItems;

export type ReviewPhoto = {
  id: string;
  /** The file on the device. Null for a photo that only the server has. */
  uri: string | null;
  /** The media key. Null until the upload has finished. */
  key: string | null;
};

/** The form's values. `rating` is 0 until the user chooses one. */
export type ReviewValues = { rating: number; text: string; photos: ReviewPhoto[] };

export function createReviewSchema(t: TFunction): z.ZodType<ReviewValues, ReviewValues> {
  return z.object({
    rating: z.number().min(limits.rating.minimum, t('reviews.editor.ratingRequired')),
    text: createTextSchema(t, limits.text),
    photos: z
      .array(z.custom<ReviewPhoto>())
      .max(MAX_PHOTO_COUNT, t('reviews.editor.tooManyPhotos', { limit: MAX_PHOTO_COUNT })),
  });
}

export function getReviewValues(review: Review | null): ReviewValues {
  if (!review) return { rating: 0, text: '', photos: [] };
  const photos = review.photoKeys.map(key => ({ id: key, uri: null, key }));
  return { rating: review.rating, text: review.text, photos };
}

/** Leaves out the photos that have no key yet. */
export function createReviewInput({ rating, text, photos }: ReviewValues): ReviewInput {
  return { rating, text: text.trim(), photoKeys: photos.flatMap(photo => photo.key ?? []) };
}

export function hasChanges(values: ReviewValues, review: Review | null): boolean {
  const saved = getReviewValues(review);
  return (
    values.rating !== saved.rating ||
    values.text.trim() !== saved.text ||
    values.photos.length !== saved.photos.length ||
    values.photos.some((photo, index) => photo.key !== saved.photos[index]?.key)
  );
}

/** Adds the photos of `review` to values typed without knowing of it, so that a save keeps them. */
export function mergeReviewPhotos(values: ReviewValues, review: Review): ReviewValues {
  const missingPhotos = getReviewValues(review).photos.filter(
    ({ key }) => !values.photos.some(photo => photo.key === key),
  );
  return { ...values, photos: [...missingPhotos, ...values.photos] };
}
