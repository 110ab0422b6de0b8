import { PortalProvider } from '@gorhom/portal';
import { useCallback, useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSessionStore } from '@/stores/useSessionStore';
import { ConfirmSheet } from './ConfirmSheet';
import {
  FeedbackContext,
  SheetStackContext,
  type ConfirmOptions,
  type Feedback,
  type SnackbarOptions,
} from './feedbackContext';
import { Snackbar } from './Snackbar';

interface Confirmation {
  options: ConfirmOptions;
  resolve: (isConfirmed: boolean) => void;
  isOpen: boolean;
}

/** Hosts every sheet and the snackbar above the navigator. */
export function FeedbackProvider({ children }: { children: ReactNode }): ReactElement {
  const [snackbar, setSnackbar] = useState<SnackbarOptions | null>(null);
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  const [sheetIds, setSheetIds] = useState<string[]>([]);

  const feedback = useMemo<Feedback>(
    () => ({
      showSnackbar: (options) => setSnackbar({ ...options }),
      confirm: (options) => new Promise((resolve) => setConfirmation({ options, resolve, isOpen: true })),
    }),
    [],
  );
  const hideSnackbar = useCallback(() => setSnackbar(null), []);

  const pushSheet = useCallback((sheetId: string) => {
    setSheetIds((ids) => [...ids, sheetId]);
    return () => setSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, []);
  const topSheetId = sheetIds.at(-1);
  const sheetStack = useMemo(() => ({ topSheetId, pushSheet }), [topSheetId, pushSheet]);

  // A question belongs to the account that was asked, whose session can expire while it is open.
  useEffect(
    () =>
      useSessionStore.subscribe((state, previousState) => {
        if (state.account?.id === previousState.account?.id) return;
        confirmation?.resolve(false);
        setConfirmation(null);
      }),
    [confirmation],
  );

  return (
    <FeedbackContext value={feedback}>
      <SheetStackContext value={sheetStack}>
        <PortalProvider>
          <View aria-hidden={topSheetId !== undefined} collapsable={false} style={styles.content}>
            {children}
          </View>
          {confirmation && (
            <ConfirmSheet
              {...confirmation.options}
              visible={confirmation.isOpen}
              onAnswer={(isConfirmed) => {
                setConfirmation({ ...confirmation, isOpen: false });
                confirmation.resolve(isConfirmed);
              }}
            />
          )}
        </PortalProvider>
        {snackbar && <Snackbar options={snackbar} onHide={hideSnackbar} />}
      </SheetStackContext>
    </FeedbackContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
