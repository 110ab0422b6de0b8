import EyeOff from 'lucide-react-native/icons/eye-off';
import ScanText from 'lucide-react-native/icons/scan-text';
import Upload from 'lucide-react-native/icons/upload';
import { useReducer, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { NavigationHeader } from '@/components/common/NavigationHeader';
import { Screen } from '@/components/common/Screen';
import { useFeedback } from '@/components/overlay/feedbackContext';
import { useBackButton } from '@/components/overlay/useBackButton';
import { colors, fonts, iconSizes, radii, spacing } from '@/constants/theme';
import { useReviewFile } from '@/hooks/useQualDocs';
import type { FilePage, UploadedFile } from '@/services/qualDocService';
import { PageSwitcher } from '../PageSwitcher';
import { createEditorState, reduceEditorState } from './editorState';
import { MaskCanvas } from './MaskCanvas';
import { MaskFooter } from './MaskFooter';
import { MaskToolbar } from './MaskToolbar';

interface MaskEditorProps {
  file: UploadedFile;
  subtitle: string;
  initialPageIndex: number;
  onReplace?: () => void;
  /** Called on leaving, whether or not the file was changed. */
  onClose: () => void;
}

function getPage({ pages, fileKey }: UploadedFile, pageIndex: number): FilePage {
  const page = pages[pageIndex];
  if (!page) throw new RangeError(`File ${fileKey} has no page with pageIndex ${pageIndex}`);
  return page;
}

export function MaskEditor({ file, subtitle, initialPageIndex, onReplace, onClose }: MaskEditorProps): ReactElement {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const [state, dispatch] = useReducer(
    reduceEditorState,
    createEditorState(initialPageIndex, getPage(file, initialPageIndex)),
  );
  const { boxes, pageIndex } = state;
  const reviewAction = useReviewFile(file.fileKey, onClose);
  const mode = file.maskStatus === 'needsReview' ? 'review' : 'hideMore';

  function showPage(index: number): void {
    dispatch({ type: 'showPage', pageIndex: index, page: getPage(file, index) });
  }

  function confirmDiscarding(): Promise<boolean> {
    const labels = { confirmLabel: t('common.discard'), cancelLabel: t('common.keepEditing') };
    return confirm({ title: t('fleet.mask.discardTitle'), ...labels, destructive: true });
  }

  async function closeEditor(): Promise<void> {
    if (boxes.length === 0 || (await confirmDiscarding())) onClose();
  }

  /** Any box ends the review of the whole file, so each `needsReview` page without a box needs a confirmation. */
  async function submitBoxes(): Promise<void> {
    for (const [index, page] of file.pages.entries()) {
      if (!page.needsReview || boxes.some((box) => box.pageIndex === index)) continue;
      showPage(index);
      const showsNoNumber = await confirm({
        title: t('fleet.mask.skippedPageTitle', { pageNumber: index + 1 }),
        message: t('fleet.mask.skippedPageMessage'),
        confirmLabel: t('fleet.mask.noNumberConfirm'),
        cancelLabel: t('fleet.mask.checkPage'),
      });
      if (!showsNoNumber) return;
    }
    reviewAction.run(boxes);
  }

  async function submitNoNumber(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('fleet.mask.noNumberTitle'),
      message: t('fleet.mask.noNumberMessage'),
      confirmLabel: t('fleet.mask.noNumberConfirm'),
    });
    if (isConfirmed) reviewAction.run('noNumber');
  }

  useBackButton(true, () => void closeEditor());
  const canStateNoNumber = file.allowedActions.includes('confirmNoNumber') && boxes.length === 0;

  return (
    <Screen background="inverse" statusBar="light">
      <NavigationHeader
        variant="dark"
        leading="close"
        title={t(`fleet.mask.${mode}.title`)}
        subtitle={subtitle}
        onBack={() => void closeEditor()}
        trailing={
          mode === 'review' &&
          onReplace && (
            <IconButton icon={Upload} color="onInverse" label={t('fleet.document.replace')} onPress={onReplace} />
          )
        }
      />
      <View style={styles.instruction}>
        <ScanText size={iconSizes.medium} color={colors.accent} />
        <AppText variant="note" color="onInverse" style={styles.instructionText}>
          {`${t(`fleet.mask.${mode}.situation`)} `}
          <AppText variant="note" color="onInverse" style={styles.emphasis}>
            {t(`fleet.mask.${mode}.instruction`)}
          </AppText>
        </AppText>
      </View>
      <MaskCanvas page={getPage(file, pageIndex)} state={state} dispatch={dispatch} />
      <PageSwitcher pageIndex={pageIndex} pageCount={file.pages.length} onChange={showPage} />
      <MaskToolbar state={state} dispatch={dispatch} />
      <MaskFooter
        reviewDeadline={file.reviewDeadline}
        primary={{
          label: t(`fleet.mask.${mode}.submit`),
          icon: EyeOff,
          disabled: boxes.length === 0,
          loading: reviewAction.isPending,
          onPress: () => void submitBoxes(),
        }}
        secondary={
          canStateNoNumber ? { label: t('fleet.mask.noNumber'), onPress: () => void submitNoNumber() } : undefined
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  instruction: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.button,
    backgroundColor: colors.inverseRaised,
  },
  instructionText: { flex: 1 },
  emphasis: { fontFamily: fonts.bold },
});
