import type { ReactElement } from 'react';

import { BackupOverview } from './BackupOverview';
import { BackupRefusal } from './BackupRefusal';
import { RestorePreview } from './RestorePreview';
import { useBackupPicker } from './useBackupPicker';

/** No step is a sheet: iOS cannot open the share sheet or the picker while a modal closes. */
export function BackupScreen(): ReactElement {
  const picker = useBackupPicker();
  const { selection } = picker;
  if (selection === null) return <BackupOverview picker={picker} />;
  if (!selection.ok) return <BackupRefusal cause={selection.errorCode} picker={picker} />;
  return <RestorePreview backup={selection.value} onClose={picker.clearSelection} />;
}
