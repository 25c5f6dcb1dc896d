import { Alert } from 'react-native';

export interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive: boolean;
}

/** Shows a native alert, and resolves to whether the user confirmed. */
export function requestConfirmation(options: ConfirmationOptions): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert(
      options.title,
      options.message,
      [
        { text: options.cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        {
          text: options.confirmLabel,
          style: options.isDestructive ? 'destructive' : 'default',
          onPress: () => resolve(true),
        },
      ],
      // On Android, Back or a tap outside dismisses the alert without pressing a button.
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}
