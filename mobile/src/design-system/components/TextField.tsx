import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { FieldError } from './FieldError';
import { Column } from './Layout';
import { Label, Text } from './Text';
import { useFieldStyles } from './useFieldStyles';
import { useColors } from '../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, spacing } from '../tokens/layout';
import { MAX_FONT_SCALE, typography } from '../tokens/typography';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  label: string;
  hidesLabel?: boolean;
  unit?: string;
  error?: string;
  /** Marks the field as invalid but leaves `error` for the parent to display. */
  hidesError?: boolean;
}

export function TextField({
  label,
  hidesLabel,
  unit,
  error,
  hidesError,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const fieldStyles = useFieldStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Column gap="xs">
      {!hidesLabel && <Label>{label}</Label>}
      <View
        style={[
          fieldStyles.frame,
          isFocused && fieldStyles.focused,
          error !== undefined && fieldStyles.invalid,
        ]}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={error}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.secondaryText}
          cursorColor={colors.action}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.multiline, { color: colors.text }]}
          {...props}
        />
        {unit !== undefined && (
          <Text color="secondaryText" style={styles.unit}>
            {unit}
          </Text>
        )}
      </View>
      {!hidesError && <FieldError message={error} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  // No lineHeight: on iOS it shifts the text of a single-line input off center.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: spacing.md,
    paddingRight: 0,
    paddingVertical: spacing.sm,
    fontFamily: typography.largeBody.fontFamily,
    fontSize: typography.largeBody.fontSize,
  },
  multiline: { minHeight: 96, paddingTop: spacing.md, textAlignVertical: 'top' },
  unit: { flexShrink: 0 },
});
