import { StyleSheet } from 'react-native';
import { colors, radii, sizes } from '@/constants/theme';

// A highlighted border is thicker, and the padding shrinks by as much so that the text stays still.
const HIGHLIGHT = { borderWidth: 2, padding: 0 };

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    padding: 1,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
  focused: { ...HIGHLIGHT, borderColor: colors.text },
  invalid: { ...HIGHLIGHT, borderColor: colors.error },
  disabled: { backgroundColor: colors.fill, borderColor: colors.divider },
  texts: { flex: 1, paddingLeft: 13, paddingVertical: 7 },
});
