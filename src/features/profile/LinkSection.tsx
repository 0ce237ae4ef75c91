import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Group } from '@/components/ui/Group';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionHeader';

interface LinkSectionProps {
  title: string;
  links: { title: string; subtitle?: string; onPress: () => void }[];
}

/** A group of rows that each open a web page. */
export function LinkSection({ title, links }: LinkSectionProps): ReactNode {
  return (
    <View className="gap-2">
      <SectionLabel title={title} />
      <Group>
        {links.map(link => (
          <ListRow
            key={link.title}
            role="link"
            trailing={<Icon icon={ArrowUpRight} size="compact" color="onSurfaceMuted" />}
            {...link}
          />
        ))}
      </Group>
    </View>
  );
}
