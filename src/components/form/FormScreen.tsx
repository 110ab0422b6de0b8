import { useCallback, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { NavigationHeader } from '@/components/common/NavigationHeader';
import { Screen } from '@/components/common/Screen';
import { spacing } from '@/constants/theme';
import { ScrollToFieldContext } from './useScrollOnFocus';

interface FormBodyProps {
  children: ReactNode;
  /** An ActionFooter. It rides above the keyboard. */
  footer: ReactNode;
}

/** Scrolling fields that keep the focused one clear of the keyboard and the footer. */
export function FormBody({ children, footer }: FormBodyProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);

  const scrollToField = useCallback((fieldView: View) => {
    if (!contentRef.current) return;
    fieldView.measureLayout(contentRef.current, (_x, y) => {
      scrollViewRef.current?.scrollTo({ y: Math.max(y - spacing.xxl, 0) });
    });
  }, []);

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: Math.max(bottom - spacing.md, 0) }}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        {footer}
      </KeyboardStickyView>
    </>
  );
}

interface FormScreenProps extends FormBodyProps {
  title: string;
  subtitle?: string;
  leading?: 'back' | 'close';
  trailing?: ReactNode;
}

export function FormScreen({ children, footer, leading = 'close', ...headerProps }: FormScreenProps): ReactElement {
  return (
    <Screen background="surface">
      <NavigationHeader leading={leading} {...headerProps} />
      <FormBody footer={footer}>{children}</FormBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  scroller: { flex: 1 },
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm, paddingBottom: spacing.xxl, gap: spacing.md },
});
