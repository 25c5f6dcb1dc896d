/** The age at which a meal without a backup raises the notice, and how long a dismissal lasts. */
export const BACKUP_NOTICE_DAYS = 30;

export interface Settings {
  activeEnzymeId: string | null;
  onboarded: boolean;
  lastBackupAt: number | null;
  backupNoticeDismissedAt: number | null;
}

export const DEFAULT_SETTINGS: Settings = {
  activeEnzymeId: null,
  onboarded: false,
  lastBackupAt: null,
  backupNoticeDismissedAt: null,
};
