import { commonText } from './common';

export const settingsText = {
  title: 'Settings',
  treatment: 'Treatment',
  data: 'Your data',
  deleteAll: 'Delete all data',
  deleteAllFailed: "Couldn't delete your data. Your log is as it was.",
  deleteAllDialogs: [
    {
      title: 'Delete all data?',
      message:
        'This removes every meal and enzyme from this phone. Files you have shared are not affected.',
      confirmLabel: 'Continue',
      cancelLabel: commonText.cancel,
    },
    {
      title: 'Delete everything permanently?',
      message: "This can't be undone. Without a backup, your log can't be recovered.",
      confirmLabel: 'Delete everything',
      cancelLabel: commonText.cancel,
    },
  ],
  formatActiveEnzyme: (enzyme: string): string => `Active: ${enzyme}`,
};
