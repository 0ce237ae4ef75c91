import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getArticleOptions } from '@/api/generated/@tanstack/react-query.gen';
import { COMPACT_HERO_HEIGHT, HeroScreen } from '@/components/hero/HeroScreen';
import { HeroSkeleton } from '@/components/hero/HeroSkeleton';
import { ImageCarousel } from '@/components/hero/ImageCarousel';
import { ShareButton } from '@/components/links/ShareButton';
import { LoadErrorScreen } from '@/components/LoadError';
import { Group } from '@/components/ui/Group';
import { SaveForOfflineRow } from '@/features/downloads/SaveForOfflineRow';
import { ArticleContent } from '@/features/heritage/article/ArticleContent';
import { RegionMapBar } from '@/features/heritage/article/RegionMapBar';
import { RegionVenues } from '@/features/heritage/article/RegionVenues';
import { ArticleCover } from '@/features/heritage/ArticleCover';
import { useLocalize } from '@/i18n/localize';
import type { ScreenProps } from '@/navigation/types';

const HERO_HEIGHT = 346;

export function ArticleScreen({ route }: ScreenProps<'Article'>): ReactNode {
  const query = useQuery(getArticleOptions({ path: { id: route.params.articleId } }));
  const localize = useLocalize();
  const article = query.data;

  if (!article) {
    if (query.isError) return <LoadErrorScreen query={query} />;
    return <HeroSkeleton heroHeight={HERO_HEIGHT} />;
  }
  const title = localize(article.title).text;
  const region = article.section === 'regions' ? article.region : null;
  return (
    <HeroScreen
      title={title}
      heroHeight={article.coverKey ? HERO_HEIGHT : COMPACT_HERO_HEIGHT}
      hero={
        article.coverKey ? (
          <ImageCarousel imageKeys={[article.coverKey]} kind="article" />
        ) : (
          <ArticleCover article={article} className="flex-1 pt-8" />
        )
      }
      actions={<ShareButton text={title} path={`articles/${article.id}`} />}
      footer={region && <RegionMapBar region={region} />}
    >
      <View className="gap-4 px-screenMargin">
        <ArticleContent article={article} />
        {region && (
          <>
            <Group>
              <SaveForOfflineRow target={{ region }} />
            </Group>
            <RegionVenues region={region} />
          </>
        )}
      </View>
    </HeroScreen>
  );
}
