import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Touchable } from '@/components/ui/Touchable';

interface ArticleLinkProps {
  articleId: string;
  /** Adds a card's surface and outline. `className` gives its radius. */
  isCard?: boolean;
  className?: string;
  children: ReactNode;
}

export function ArticleLink({
  articleId,
  isCard,
  className,
  children,
}: ArticleLinkProps): ReactNode {
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('Article', { articleId })}
      className={clsx(isCard && 'overflow-hidden border border-border bg-surface', className)}
    >
      {children}
    </Touchable>
  );
}
