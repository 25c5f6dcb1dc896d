/** The keys and indexes that lead to a value in a backup, such as `['meals', 3, 'fatG']`. */
export type BackupPath = PropertyKey[];

export type BackupProblem =
  | { kind: 'too_large' | 'empty' | 'damaged' | 'not_a_backup' | 'newer_version' }
  | {
      kind:
        'missing_value' | 'invalid_value' | 'out_of_range' | 'duplicate_id' | 'dangling_reference';
      path: BackupPath;
    };
