import { Portal } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Divider } from '@/components/common/Divider';
import { IconButton } from '@/components/common/IconButton';
import { spacing } from '@/constants/theme';
import { SheetFrame } from './SheetFrame';
import { SheetHandle } from './SheetHandle';
import { useVerticalSwipe } from './useVerticalSwipe';

interface ModalSheetProps {
  visible: boolean;
  /** Called by the close button, the scrim, a swipe down and Android's back button. */
  onClose: () => void;
  title: string;
  description?: string;
  children?: ReactNode;
  /** Stays in view below the scrolling content and above the keyboard. */
  footer?: ReactNode;
}

/**
 * Renders into FeedbackProvider, not a native modal, because iOS presents one modal at a time and a sheet may open
 * another sheet or a system picker. The content therefore does not see contexts that its screen provides.
 */
export function ModalSheet({
  visible,
  onClose,
  title,
  description,
  children,
  footer,
}: ModalSheetProps): ReactElement | null {
  const { t } = useTranslation();
  // A pressed alert can open another screen at any time, and the portal would stay above it.
  const isShown = useIsFocused() && visible;
  const [isMounted, setIsMounted] = useState(isShown);
  const [bodyHeight, setBodyHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const unmountSheet = useCallback(() => setIsMounted(false), []);
  const swipeProps = useVerticalSwipe((direction) => {
    if (direction === 'down') onClose();
  });

  const isOverflowing = Math.round(contentHeight) > Math.round(bodyHeight);

  if (isShown && !isMounted) setIsMounted(true);
  if (!isMounted) return null;
  return (
    <Portal>
      <SheetFrame visible={isShown} label={title} onClose={onClose} onHidden={unmountSheet}>
        <View {...swipeProps}>
          <SheetHandle />
          <View style={styles.header}>
            <AppText role="heading" variant="title" style={styles.title}>
              {title}
            </AppText>
            <IconButton icon={X} label={t('common.close')} onPress={onClose} />
          </View>
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          onLayout={({ nativeEvent }) => setBodyHeight(nativeEvent.layout.height)}
          onContentSizeChange={(_width, height) => setContentHeight(height)}
          style={styles.body}
          contentContainerStyle={styles.content}
        >
          {description ? <AppText color="textSecondary">{description}</AppText> : null}
          {children}
        </ScrollView>
        {footer && isOverflowing ? <Divider /> : null}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </SheetFrame>
    </Portal>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.xl, paddingRight: spacing.sm },
  title: { flex: 1, minWidth: 0, paddingVertical: spacing.sm },
  body: { flexGrow: 0 },
  content: { paddingHorizontal: spacing.xl, paddingVertical: spacing.xs, gap: spacing.md },
  footer: { paddingHorizontal: spacing.xl, paddingTop: spacing.lg, gap: spacing.sm },
});
