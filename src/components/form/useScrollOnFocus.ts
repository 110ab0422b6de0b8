import { createContext, useContext, useImperativeHandle, useRef, type RefObject } from 'react';
import type { RefCallBack } from 'react-hook-form';
import type { View } from 'react-native';

/** Provided by FormBody. Null in a sheet, whose few fields are all in view. */
export const ScrollToFieldContext = createContext<((fieldView: View) => void) | null>(null);

/**
 * react-hook-form focuses the first invalid field through `fieldRef`. A field without a text input scrolls into view
 * instead. Put the returned ref on its outer view.
 */
export function useScrollOnFocus(fieldRef: RefCallBack | undefined): RefObject<View | null> {
  const scrollToField = useContext(ScrollToFieldContext);
  const viewRef = useRef<View>(null);
  useImperativeHandle(fieldRef, () => ({ focus: () => viewRef.current && scrollToField?.(viewRef.current) }));
  return viewRef;
}
