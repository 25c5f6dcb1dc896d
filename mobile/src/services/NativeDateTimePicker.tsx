import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

/** A picker is open while it is mounted. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  uses24HourClock: boolean;
  onChange: (value: Date) => void;
  /** Called when the picker has closed itself and must be unmounted. */
  onClose: () => void;
}

function AndroidDialog({
  mode,
  value,
  uses24HourClock,
  onChange,
  onClose,
}: DateTimePickerProps): null {
  // The library's declarative API reopens the dialog on each render, resetting the selection.
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour: uses24HourClock,
      onValueChange: (_event, selectedValue) => {
        onClose();
        onChange(selectedValue);
      },
      onDismiss: onClose,
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

function IosWheel({ mode, value, onChange }: DateTimePickerProps): ReactNode {
  return (
    <DateTimePicker
      mode={mode}
      value={value}
      display="spinner"
      onValueChange={(_event, selectedValue) => onChange(selectedValue)}
      style={styles.wheel}
      testID="date-time-wheel"
    />
  );
}

export const NativeDateTimePicker = Platform.OS === 'ios' ? IosWheel : AndroidDialog;

const styles = StyleSheet.create({ wheel: { alignSelf: 'center' } });
