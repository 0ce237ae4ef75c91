import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertDialog } from './AlertDialog';
import { Button } from './Button';
import { Group } from './Group';
import { ListRow } from './ListRow';
import { answerConfirmation, closeMenu, useOverlayStore } from './overlays';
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

function ConfirmationDialog(): ReactNode {
  const { t } = useTranslation();
  const { confirmation, resolveConfirmation } = useOverlayStore();
  if (!confirmation) return null;
  const { confirmLabel, cancelLabel = t('common.cancel'), details, ...dialogProps } = confirmation;
  return (
    <AlertDialog
      isOpen={resolveConfirmation !== null}
      onClose={() => answerConfirmation(false)}
      {...dialogProps}
    >
      {details}
      <Button
        label={confirmLabel}
        variant={confirmation.isDestructive ? 'destructiveFilled' : 'primary'}
        onPress={() => answerConfirmation(true)}
      />
      <Button label={cancelLabel} variant="secondary" onPress={() => answerConfirmation(false)} />
    </AlertDialog>
  );
}

/** Renders what `showMenu` and `requestConfirmation` open. */
export function OverlayHost(): ReactNode {
  return (
    <>
      <MenuSheet />
      <ConfirmationDialog />
    </>
  );
}
