import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/common/AppText';
import { IconTile } from '@/components/common/IconTile';
import { colors, radii, shadows, spacing } from '@/constants/theme';
import type { GeneratedDoc } from '@/services/documentService';
import { DocumentButtons } from './DocumentButtons';
import { useApprovalSummary } from './useApprovalSummary';
import { VersionHistory } from './VersionHistory';

/** A long rejection reason scrolls instead of covering the PDF. */
const MAX_SUMMARY_HEIGHT = 132;

interface ApprovalBarProps {
  document: GeneratedDoc;
  isFileDisplayed: boolean;
  onOpenVersion: (documentId: string) => void;
}

export function ApprovalBar({ document, isFileDisplayed, onOpenVersion }: ApprovalBarProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const { tone, icon, title, detail } = useApprovalSummary(document);
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(bottom, spacing.md) }]}>
      <View style={styles.summary}>
        <IconTile icon={icon} tone={tone} />
        <ScrollView aria-live="polite" alwaysBounceVertical={false} style={styles.texts}>
          <AppText variant="strong">{title}</AppText>
          <AppText variant="bodySmall" color="textSecondary">
            {detail}
          </AppText>
        </ScrollView>
        {document.versions.length > 1 && <VersionHistory document={document} onOpenVersion={onOpenVersion} />}
      </View>
      <DocumentButtons document={document} isFileDisplayed={isFileDisplayed} onOpenVersion={onOpenVersion} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...shadows.sheet,
    marginTop: -radii.sheet,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.gutter,
    gap: spacing.md,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, maxHeight: MAX_SUMMARY_HEIGHT },
});
