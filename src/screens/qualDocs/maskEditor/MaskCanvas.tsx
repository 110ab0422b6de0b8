import MoveDiagonal2 from 'lucide-react-native/icons/move-diagonal-2';
import { useMemo, type Dispatch, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector, type ComposedGesture } from 'react-native-gesture-handler';
import { AppText } from '@/components/common/AppText';
import { colors, iconSizes, radii } from '@/constants/theme';
import { usePageImage } from '@/hooks/useQualDocs';
import type { FilePage } from '@/services/qualDocService';
import { PageImage } from '../PageImage';
import { getHandleFrame, type EditorAction, type EditorState } from './editorState';
import { convertToCanvasRectangle, getPageFrame, type Rectangle } from './geometry';

const MASK_TEXT = '******';

interface MaskCanvasProps {
  page: FilePage;
  state: EditorState;
  dispatch: Dispatch<EditorAction>;
}

/** One finger draws, moves or resizes a box. Two fingers zoom and move the page. */
function createGesture(dispatch: Dispatch<EditorAction>, isEnabled: boolean): ComposedGesture {
  const drag = Gesture.Pan()
    .withTestId('mask-drag')
    .enabled(isEnabled)
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(3)
    .onBegin(({ x, y }) => dispatch({ type: 'startDrag', point: { x, y } }))
    .onStart(({ x, y }) => dispatch({ type: 'updateDrag', point: { x, y } }))
    .onUpdate(({ x, y }) => dispatch({ type: 'updateDrag', point: { x, y } }))
    .onFinalize((_event, hasSucceeded) => dispatch({ type: hasSucceeded ? 'endDrag' : 'cancelDrag' }));
  const pinch = Gesture.Pinch()
    .enabled(isEnabled)
    .runOnJS(true)
    .onStart(({ focalX, focalY }) => dispatch({ type: 'startPinch', point: { x: focalX, y: focalY } }))
    .onChange(({ focalX, focalY, scaleChange, numberOfPointers }) => {
      // When one finger lifts, the focal point jumps to the other.
      if (numberOfPointers === 2) dispatch({ type: 'updatePinch', point: { x: focalX, y: focalY }, scaleChange });
    });
  return Gesture.Simultaneous(drag, pinch);
}

function getFrameStyle({ x, y, width, height }: Rectangle): ViewStyle {
  return { position: 'absolute', left: x, top: y, width, height };
}

function MaskBoxView({ frame, isSelected }: { frame: Rectangle; isSelected: boolean }): ReactElement {
  const fontSize = Math.max(1, Math.min(frame.height * 0.8, (frame.width / MASK_TEXT.length) * 1.4));
  return (
    <View testID="mask-box" style={[styles.box, isSelected && styles.selectedBox, getFrameStyle(frame)]}>
      <AppText
        aria-hidden
        variant="strong"
        color="onInverse"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize, paddingTop: fontSize * 0.4 }}
      >
        {MASK_TEXT}
      </AppText>
    </View>
  );
}

export function MaskCanvas({ page, state, dispatch }: MaskCanvasProps): ReactElement {
  const { t } = useTranslation();
  const isPageLoaded = usePageImage(page).isSuccess;
  const gesture = useMemo(() => createGesture(dispatch, isPageLoaded), [dispatch, isPageLoaded]);
  const { viewport, boxes, pageIndex, selectedIndex, draft } = state;
  const selectedBox = draft ?? (selectedIndex === null ? undefined : boxes[selectedIndex]);
  const selectedFrame = selectedBox && convertToCanvasRectangle(viewport, selectedBox);

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="mask-canvas"
        collapsable={false}
        onLayout={({ nativeEvent }) => dispatch({ type: 'resizeCanvas', canvas: nativeEvent.layout })}
        style={styles.canvas}
      >
        {viewport.canvas.width > 0 && (
          <View style={[getFrameStyle(getPageFrame(viewport)), isPageLoaded && styles.inert]}>
            <PageImage page={page} label={t('fleet.mask.canvas')} />
          </View>
        )}
        {boxes.map(
          (box, index) =>
            box.pageIndex === pageIndex &&
            index !== selectedIndex && (
              <MaskBoxView key={index} frame={convertToCanvasRectangle(viewport, box)} isSelected={false} />
            ),
        )}
        {selectedFrame && (
          <>
            <MaskBoxView frame={selectedFrame} isSelected />
            <View style={[styles.handle, getFrameStyle(getHandleFrame(selectedFrame))]}>
              <View style={styles.handleKnob}>
                <MoveDiagonal2 size={iconSizes.small} color={colors.text} />
              </View>
            </View>
          </>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, minHeight: 120, overflow: 'hidden' },
  inert: { pointerEvents: 'none' },
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
    backgroundColor: colors.inverse,
  },
  selectedBox: { borderWidth: 2, borderColor: colors.accent },
  handle: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  handleKnob: {
    padding: 7,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.onInverse,
    backgroundColor: colors.accent,
  },
});
