import type { LucideIcon } from 'lucide-react-native';
import Eraser from 'lucide-react-native/icons/eraser';
import Hand from 'lucide-react-native/icons/hand';
import Undo2 from 'lucide-react-native/icons/undo-2';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { Dispatch, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '@/components/common/AppPressable';
import { AppText } from '@/components/common/AppText';
import { colors, iconSizes, radii, sizes, spacing } from '@/constants/theme';
import type { EditorAction, EditorState } from './editorState';
import { MAX_SCALE, MIN_SCALE } from './geometry';

const ZOOM_STEP = 2;

interface Tool {
  name: 'undo' | 'removeBox' | 'pan' | 'zoomOut' | 'zoomIn';
  icon: LucideIcon;
  action: EditorAction;
  isEnabled: boolean;
  isActive?: boolean;
}

function listTools({ history, selectedIndex, isPanning, viewport }: EditorState): Tool[] {
  const { scale } = viewport.zoom;
  const isZoomed = scale > MIN_SCALE;
  return [
    { name: 'undo', icon: Undo2, action: { type: 'undo' }, isEnabled: history.length > 0 },
    { name: 'removeBox', icon: Eraser, action: { type: 'removeSelected' }, isEnabled: selectedIndex !== null },
    { name: 'pan', icon: Hand, action: { type: 'togglePanning' }, isEnabled: isZoomed, isActive: isPanning },
    { name: 'zoomOut', icon: ZoomOut, action: { type: 'zoomBy', scaleChange: 1 / ZOOM_STEP }, isEnabled: isZoomed },
    { name: 'zoomIn', icon: ZoomIn, action: { type: 'zoomBy', scaleChange: ZOOM_STEP }, isEnabled: scale < MAX_SCALE },
  ];
}

/** Includes a button for each two-finger gesture, so that the editor works with one hand. */
export function MaskToolbar({
  state,
  dispatch,
}: {
  state: EditorState;
  dispatch: Dispatch<EditorAction>;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.toolbar}>
      {listTools(state).map(({ name, icon: Icon, action, isEnabled, isActive }) => {
        const color = isActive ? 'text' : 'onInverse';
        return (
          <AppPressable
            key={name}
            aria-selected={isActive}
            disabled={!isEnabled}
            onPress={() => dispatch(action)}
            style={[styles.tool, isActive && styles.activeTool, !isEnabled && styles.disabledTool]}
          >
            <Icon size={iconSizes.medium} color={colors[color]} />
            <AppText variant="counter" color={color} numberOfLines={1} adjustsFontSizeToFit>
              {t(`fleet.mask.${name}`)}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', gap: 6, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  tool: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    borderRadius: radii.button,
    backgroundColor: colors.inverseRaised,
  },
  activeTool: { backgroundColor: colors.accent },
  disabledTool: { opacity: 0.45 },
});
