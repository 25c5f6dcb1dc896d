import type { ReactNode, Ref } from 'react';
import { Platform, TextInput } from 'react-native';

import { parseInteger } from '@/utils/numberParsing';

import { FieldError } from './FieldError';
import { IconButton } from './IconButton';
import { Column, Row, SplitRow } from './Layout';
import { Text } from './Text';
import { createThemedStyles, useColors } from '../theme/ThemeProvider';
import { useFontScale } from '../theme/useFontScale';
import { MIN_TOUCH_SIZE } from '../tokens/layout';
import { getMaxFontScale, typography } from '../tokens/typography';

/** Fits two digits at the default text size. */
const INPUT_WIDTH = 60;

interface StepperProps {
  ref?: Ref<TextInput>;
  labels: { value: string; decrease: string; increase: string };
  unit: string;
  range: { min: number; max: number };
  /** The typed text, which may be blank or invalid. */
  value: string;
  onChange: (value: string) => void;
  error?: string;
  testID?: string;
}

/** An integer that can be typed or stepped. Blank or invalid text steps from `range.min`. */
export function Stepper({
  ref,
  labels,
  unit,
  range,
  value,
  onChange,
  error,
  testID,
}: StepperProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const maxFontScale = getMaxFontScale('numeral');
  const fontScale = useFontScale(maxFontScale);
  const parseResult = parseInteger(value);
  const count = 'value' in parseResult ? parseResult.value : null;

  function stepBy(delta: number): void {
    const nextCount = (count ?? range.min) + delta;
    onChange(String(Math.min(range.max, Math.max(range.min, nextCount))));
  }

  return (
    <Column gap="sm">
      <SplitRow>
        <Row>
          <TextInput
            ref={ref}
            aria-label={labels.value}
            accessibilityHint={error}
            inputMode="numeric"
            // On Android, the selection can be applied late and replace a typed first digit.
            selectTextOnFocus={Platform.OS === 'ios'}
            maxFontSizeMultiplier={maxFontScale}
            cursorColor={colors.action}
            value={value}
            onChangeText={onChange}
            style={[
              styles.input,
              error !== undefined && styles.invalid,
              { width: INPUT_WIDTH * fontScale },
            ]}
            testID={testID}
          />
          <Text color="secondaryText">{unit}</Text>
        </Row>
        <Row gap="md">
          <IconButton
            isOutlined
            icon="remove"
            label={labels.decrease}
            disabled={count === range.min}
            onPress={() => stepBy(-1)}
          />
          <IconButton
            isOutlined
            icon="add"
            label={labels.increase}
            disabled={count === range.max}
            onPress={() => stepBy(1)}
          />
        </Row>
      </SplitRow>
      <FieldError message={error} />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    borderBottomWidth: 1,
    borderColor: colors.outline,
    color: colors.text,
    fontFamily: typography.numeral.fontFamily,
    fontSize: typography.numeral.fontSize,
    textAlign: 'center',
  },
  invalid: { borderColor: colors.error },
}));
