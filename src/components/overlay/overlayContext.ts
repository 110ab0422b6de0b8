import type { LucideIcon } from 'lucide-react-native';
import { createContext, useContext } from 'react';

export interface SnackbarOptions {
  message: string;
  detail?: string;
  variant?: 'success' | 'error' | 'offline';
  /** Pressing it also hides the snackbar. */
  action?: { label: string; onPress: () => void };
}

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  icon?: LucideIcon;
  destructive?: boolean;
}

export interface Overlay {
  showSnackbar: (options: SnackbarOptions) => void;
  /** Resolves to false when the user cancels or dismisses the sheet. */
  confirm: (options: ConfirmOptions) => Promise<boolean>;
}

interface SheetStack {
  topSheetId: string | undefined;
  /** Puts `sheetId` on top, and returns the function that removes it. */
  pushSheet: (sheetId: string) => () => void;
}

export const OverlayContext = createContext<Overlay | null>(null);
export const SheetStackContext = createContext<SheetStack | null>(null);

export function useOverlay(): Overlay {
  const overlay = useContext(OverlayContext);
  if (!overlay) throw new Error('useOverlay requires an OverlayProvider ancestor');
  return overlay;
}

export function useSheetStack(): SheetStack {
  const sheetStack = useContext(SheetStackContext);
  if (!sheetStack) throw new Error('useSheetStack requires an OverlayProvider ancestor');
  return sheetStack;
}
