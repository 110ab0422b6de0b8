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

export interface Feedback {
  showSnackbar: (options: SnackbarOptions) => void;
  /** Resolves to false when the user cancels or dismisses the sheet. */
  confirm: (options: ConfirmOptions) => Promise<boolean>;
}

interface SheetStack {
  topSheetId: string | undefined;
  /** Puts `sheetId` on top, and returns the function that removes it. */
  pushSheet: (sheetId: string) => () => void;
}

export const FeedbackContext = createContext<Feedback | null>(null);
export const SheetStackContext = createContext<SheetStack | null>(null);

export function useFeedback(): Feedback {
  const feedback = useContext(FeedbackContext);
  if (!feedback) throw new Error('useFeedback requires a FeedbackProvider ancestor');
  return feedback;
}

export function useSheetStack(): SheetStack {
  const sheetStack = useContext(SheetStackContext);
  if (!sheetStack) throw new Error('useSheetStack requires a FeedbackProvider ancestor');
  return sheetStack;
}
