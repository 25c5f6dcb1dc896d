import { Picker } from '@react-native-picker/picker';
import { type ReactNode, useRef, useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useFieldStyles } from './useFieldStyles';
import { useColors } from '../theme/ThemeProvider';
import { spacing } from '../tokens/layout';
import { typography } from '../tokens/typography';

/** Characters per line on a narrow phone. */
const WHEEL_LINE_LENGTH = 24;
const DIALOG_LINE_LENGTH = 28;

/** A native picker truncates a label that needs more than its `numberOfLines`. */
function getLineProps(labels: string[]): { numberOfLines: number } | undefined {
  const maxLength = Math.max(...labels.map((label) => label.length));
  return Platform.select({
    ios: { numberOfLines: Math.ceil(maxLength / WHEEL_LINE_LENGTH) },
    android: { numberOfLines: Math.ceil(maxLength / DIALOG_LINE_LENGTH) },
  });
}

interface SelectProps<Value extends string> {
  /** The accessible name. It is not displayed. */
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** `field` has the frame of a text field; `inline` looks like a text button. */
  variant?: 'field' | 'inline';
  testID?: string;
}

/**
 * A row that opens the native picker. On iOS the picker is a tall wheel, which expands below the
 * row. On Android it is a spinner, which lies invisibly over the row and opens a dialog.
 */
export function Select<Value extends string>({
  label,
  options,
  value,
  onChange,
  variant = 'field',
  testID,
}: SelectProps<Value>): ReactNode {
  const colors = useColors();
  const fieldStyles = useFieldStyles();
  const pickerRef = useRef<Picker<Value>>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const usesWheel = Platform.OS === 'ios';
  const isInline = variant === 'inline';
  const selectedLabel = options.find((option) => option.value === value)?.label;

  function openPicker(): void {
    Keyboard.dismiss();
    if (usesWheel) setIsExpanded(!isExpanded);
    else pickerRef.current?.focus();
  }

  const picker = (
    <Picker
      ref={pickerRef}
      accessibilityLabel={label}
      prompt={label}
      {...getLineProps(options.map((option) => option.label))}
      selectedValue={value}
      onValueChange={(selectedValue) => {
        if (selectedValue !== value) onChange(selectedValue);
      }}
      itemStyle={{ color: colors.text, fontSize: typography.largeBody.fontSize }}
      style={!usesWheel && styles.spinner}
      testID={testID}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );

  return (
    <View>
      <Touchable
        aria-label={`${label}: ${selectedLabel}`}
        aria-expanded={isExpanded}
        onPress={openPicker}
        style={isInline ? styles.inline : [fieldStyles.frame, styles.field]}
      >
        <Text variant={isInline ? 'strong' : 'largeBody'} color={isInline ? 'action' : 'text'}>
          {selectedLabel}
        </Text>
        <Icon name="expand" size={20} color={isInline ? colors.action : colors.text} />
      </Touchable>
      {usesWheel ? (
        isExpanded && picker
      ) : (
        <View aria-hidden style={StyleSheet.absoluteFill}>
          {picker}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'space-between', paddingLeft: spacing.md },
  inline: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: spacing.xs,
  },
  spinner: { flex: 1, opacity: 0 },
});
