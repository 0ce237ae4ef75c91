import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Article } from '@/api/generated/types.gen';
import { MediaImage } from '@/components/MediaImage';
import { PhotoViewer } from '@/components/photoViewer/PhotoViewer';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLocalize } from '@/i18n/localize';
import { ArticleHeading } from './ArticleHeading';
import { createArticleLayout } from './articleLayout';
import { LinkedVenueCard } from './LinkedVenueCard';

/** Everything under the hero, which shows the first image. The parent spaces the blocks. */
export function ArticleContent({ article }: { article: Article }): ReactNode {
  const { t } = useTranslation();
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const { imageKeys, venue } = article;
  const { lead, chapters } = createArticleLayout(
    useLocalize()(article.body).text,
    imageKeys.slice(1),
  );

  function renderImage(imageKey: string): ReactNode {
    const index = imageKeys.indexOf(imageKey);
    return (
      <Touchable
        key={imageKey}
        aria-label={t('photo.position', { position: index + 1, total: imageKeys.length })}
        onPress={() => setViewerIndex(index)}
        className="my-1"
      >
        <MediaImage
          mediaKey={imageKey}
          size="preview"
          kind="article"
          className="h-60 rounded-group"
        />
      </Touchable>
    );
  }

  return (
    <>
      <ArticleHeading article={article} lead={lead} />
      {chapters.map((chapter, chapterIndex) => (
        <Fragment key={chapterIndex}>
          {chapter.subheading && (
            <Text role="heading" variant="heading2" className="-mb-1.5 mt-1">
              {chapter.subheading}
            </Text>
          )}
          {chapter.paragraphs.map((paragraph, index) => (
            <Text key={index} selectable variant="article">
              {paragraph}
            </Text>
          ))}
          {chapter.imageKeys.map(renderImage)}
          {chapterIndex === 0 && venue && <LinkedVenueCard venue={venue} />}
        </Fragment>
      ))}
      {viewerIndex !== null && (
        <PhotoViewer
          photoKeys={imageKeys}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </>
  );
}
