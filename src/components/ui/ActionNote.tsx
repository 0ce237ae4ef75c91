import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Note } from './Note';
import { TextButton } from './TextButton';
import { useHasLargeText } from './useHasLargeText';

interface ActionNoteProps {
  icon: LucideIcon;
  text: string;
  actionLabel: string;
  onPress: () => void;
}

/** A note beside the action that resolves it. */
export function ActionNote({ icon, text, actionLabel, onPress }: ActionNoteProps): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <View className={clsx(!hasLargeText && 'flex-row items-center gap-2')}>
      <Note icon={icon} text={text} className={clsx('py-1.5', !hasLargeText && 'flex-1')} />
      <TextButton label={actionLabel} onPress={onPress} />
    </View>
  );
}
