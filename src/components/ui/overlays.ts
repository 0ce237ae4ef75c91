import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

export interface MenuAction {
  label: string;
  subtitle?: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  onPress: () => void;
}

export interface Menu {
  title: string;
  actions: MenuAction[];
}

export interface Confirmation {
  icon: LucideIcon;
  title: string;
  message?: string;
  /** Extra content under the message, such as a list of affected records. */
  details?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** A closed overlay keeps its content, so that the content stays visible while it animates out. */
interface OverlayState {
  menu: Menu | null;
  isMenuOpen: boolean;
  openSheetCount: number;
  confirmation: Confirmation | null;
  resolveConfirmation: ((isConfirmed: boolean) => void) | null;
}

export const useOverlayStore = create<OverlayState>(() => ({
  menu: null,
  isMenuOpen: false,
  openSheetCount: 0,
  confirmation: null,
  resolveConfirmation: null,
}));

/** Counts a sheet as open until the returned function is called. */
export function registerOpenSheet(): () => void {
  useOverlayStore.setState(state => ({ openSheetCount: state.openSheetCount + 1 }));
  return () => useOverlayStore.setState(state => ({ openSheetCount: state.openSheetCount - 1 }));
}

/** Opens a sheet of actions. */
export function showMenu(menu: Menu): void {
  useOverlayStore.setState({ menu, isMenuOpen: true });
}

export function closeMenu(): void {
  useOverlayStore.setState({ isMenuOpen: false });
}

/** Opens a dialog and resolves to whether the user confirmed. It cancels an open one. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  answerConfirmation(false);
  Keyboard.dismiss();
  return new Promise(resolve => {
    useOverlayStore.setState({ confirmation, resolveConfirmation: resolve });
  });
}

export function answerConfirmation(isConfirmed: boolean): void {
  useOverlayStore.getState().resolveConfirmation?.(isConfirmed);
  useOverlayStore.setState({ resolveConfirmation: null });
}
