import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const COLLAPSED_LINE_COUNT = 5;
/** A longer text overflows the collapsed lines on any phone. */
const MAX_SHORT_TEXT_LENGTH = 320;

/** A review's text. A long one shows its first lines until it is pressed. */
export function ReviewText({ text }: { text: string }): ReactNode {
  const { t } = useTranslation();
  // The text and not a flag, because a list recycles this component for other reviews.
  const [expandedText, setExpandedText] = useState<string | null>(null);
  const isLong =
    text.length > MAX_SHORT_TEXT_LENGTH || text.split('\n').length > COLLAPSED_LINE_COUNT;

  if (!isLong || expandedText === text) return <Text color="onSurfaceVariant">{text}</Text>;
  return (
    <Touchable aria-expanded={false} onPress={() => setExpandedText(text)} className="gap-0.5">
      <Text color="onSurfaceVariant" numberOfLines={COLLAPSED_LINE_COUNT}>
        {text}
      </Text>
      <Text variant="label" color="accentLight">
        {t('common.more')}
      </Text>
    </Touchable>
  );
}
