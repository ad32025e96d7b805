import { useState } from 'react';

import { MAX_BACKUP_BYTE_COUNT } from '../../constants/limits';
import { parseBackup, type Backup, type BackupErrorCode } from '../../domain/backupFile';
import { createFailure, type ParseResult } from '../../domain/parseResult';
import { useServices } from '../../hooks/useServices';

export type RefusalCause = BackupErrorCode | 'tooLarge' | 'readFailed';

export interface BackupPicker {
  /** Null until the user picks a file. Cancelling the picker leaves it as it was. */
  selection: ParseResult<Backup, RefusalCause> | null;
  isPicking: boolean;
  pickBackup(): Promise<void>;
  clearSelection(): void;
}

export function useBackupPicker(): BackupPicker {
  const { files } = useServices();
  const [selection, setSelection] = useState<BackupPicker['selection']>(null);
  const [isPicking, setIsPicking] = useState(false);

  async function pickBackup(): Promise<void> {
    setIsPicking(true);
    const file = await files
      .pickTextFile(MAX_BACKUP_BYTE_COUNT)
      .catch(() => ({ status: 'readFailed' as const }));
    if (file.status === 'picked') setSelection(parseBackup(file.text));
    else if (file.status !== 'cancelled') setSelection(createFailure(file.status));
    setIsPicking(false);
  }

  return { selection, isPicking, pickBackup, clearSelection: () => setSelection(null) };
}
