import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';
import { createThemedStyles } from '../theme/ThemeProvider';
import { radius, spacing } from '../tokens/layout';

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. It is not displayed. */
  label: string;
  /** The label of each value, in display order. */
  options: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {(Object.keys(options) as Value[]).map((option) => {
        const isSelected = option === value;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-label={options[option]}
            aria-checked={isSelected}
            onPress={() => onChange(option)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <Text variant="strong" color={isSelected ? 'text' : 'secondaryText'}>
                {options[option]}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.card,
    backgroundColor: colors.inset,
  },
  segment: { flexGrow: 1, minWidth: 64, padding: spacing.xs },
  thumb: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.inset,
  },
  selectedThumb: { backgroundColor: colors.card, borderColor: colors.outline },
}));
