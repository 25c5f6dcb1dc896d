import { BACKUP_NOTICE_DAYS } from '@/domain/settings';

import { commonText } from './common';

export const backupText = {
  backUp: 'Back up my data',
  backingUp: 'Creating your backup',
  backupFailed: "Couldn't create the backup. Check that your phone has free storage.",
  noBackup: 'No backup yet',
  explanation:
    "Your log is not part of your phone's cloud backup, and a backup protects it only once you " +
    'save the file off this phone. The file is not encrypted, so keep it somewhere private.',
  noticeTitle: 'Your log is only on this phone',
  noticeMessage: `Meals from more than ${BACKUP_NOTICE_DAYS} days ago are not in any backup.`,
  noticeAction: 'Back up in Settings',
  dismissNotice: 'Dismiss',
  restoreTitle: 'Restore from a backup',
  restoreIntroduction:
    'Choose a file made with "Back up my data". Its name starts with withmeals-backup. ' +
    "You'll see what it contains before anything changes.",
  chooseFile: 'Choose a file',
  chooseAnotherFile: 'Choose another file',
  checking: 'Checking the file',
  readFailed: "Couldn't read that file. Nothing was changed.",
  backupContents: 'In this backup',
  currentContents: 'On this phone now',
  replaceWarning: 'Restoring replaces all of this. Meals that are not in the backup will be lost.',
  nothingToReplace: 'Nothing to replace',
  restore: 'Restore',
  restoring: 'Restoring your log',
  restoreFailed: "Couldn't restore the backup. Your log is as it was.",
  restoreDialog: {
    title: 'Restore this backup?',
    confirmLabel: 'Restore',
    cancelLabel: commonText.cancel,
  },
  formatLastBackup: (dateTime: string): string => `Last created: ${dateTime}`,
  formatCreated: (dateTime: string): string => `Created: ${dateTime}`,
  formatMealDates: (first: string, last: string): string => `Meals from ${first} to ${last}`,
  formatContents: (mealCount: number, enzymeCount: number): string =>
    `${commonText.formatMeals(mealCount)} and ${enzymeCount} ${enzymeCount === 1 ? 'enzyme' : 'enzymes'}`,
  describeRestore: (restored: string, replaced: string | null): string =>
    replaced === null
      ? `This adds ${restored} to this phone.`
      : `This replaces the ${replaced} on this phone with the backup's ${restored}. It can't be undone.`,
  formatRestored: (mealCount: number): string => `Restored ${commonText.formatMeals(mealCount)}`,
};
