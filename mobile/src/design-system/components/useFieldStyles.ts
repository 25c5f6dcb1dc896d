import { createThemedStyles } from '../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radius, spacing } from '../tokens/layout';

/** The frame that text fields and select fields share. */
export const useFieldStyles = createThemedStyles((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingRight: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.input,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.action, boxShadow: `0 0 0 1px ${colors.action}` },
  invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
}));
