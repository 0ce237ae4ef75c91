import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ConfirmationDialog } from './ConfirmationDialog';
import { Group } from './Group';
import { ListRow } from './ListRow';
import { closeMenu, useOverlayStore } from './overlays';
import { Sheet } from './Sheet';

function MenuSheet(): ReactNode {
  const { menu, isMenuOpen } = useOverlayStore();
  if (!menu) return null;
  return (
    <Sheet isOpen={isMenuOpen} onClose={closeMenu} title={menu.title}>
      <Group>
        {menu.actions.map(({ label, onPress, ...rowProps }) => (
          <ListRow
            key={label}
            title={label}
            onPress={() => {
              closeMenu();
              onPress();
            }}
            {...rowProps}
          />
        ))}
      </Group>
    </Sheet>
  );
}

/** Hosts the sheets and confirmations above `children`, the navigator. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  // `aria-modal` hides only a view's siblings, and only on iOS.
  const isCovered = useOverlayStore(state => state.openSheetCount > 0);
  return (
    <>
      <BottomSheetModalProvider>
        <View
          collapsable={false}
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
          className="flex-1"
        >
          {children}
        </View>
        <MenuSheet />
      </BottomSheetModalProvider>
      <ConfirmationDialog />
    </>
  );
}
