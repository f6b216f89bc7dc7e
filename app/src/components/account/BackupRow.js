import { mdiCloudUploadOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';

import { useAction } from '../../hooks/useAction';
import { backUp, cancelBackup, useBackupProgress, useSyncState } from '../../store/backup';
import { useToday } from '../../store/clock';
import { showToast } from '../../utils/toast';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { SettingsRow } from '../common/SettingsRow';
import { formatBackupTime } from './backupTime';
import { TransferProgress } from './TransferProgress';

const UNFINISHED = {
  pending: 'The last backup did not finish. It will be tried again when you next open the app.',
  conflict:
    'Not backed up: your account holds a different backup. Press Backup now to compare the two and choose.',
};

export function BackupRow() {
  const navigation = useNavigation();
  const today = useToday();
  const { lastBackupAt, status } = useSyncState() ?? {};
  const { progress } = useBackupProgress();

  const [start] = useAction(async () => {
    const outcome = await backUp();
    if (outcome === 'conflict') navigation.navigate('Restore');
    else showToast(outcome === 'done' ? 'Backed up.' : 'Backup cancelled.');
  });

  return (
    <SettingsRow
      icon={mdiCloudUploadOutline}
      title="Last backup"
      description={lastBackupAt ? formatBackupTime(lastBackupAt, today) : 'None from this device'}
      action={<Button small title="Backup now" disabled={Boolean(progress)} onPress={start} />}
    >
      {progress && <TransferProgress progress={progress} onCancel={cancelBackup} />}
      {!progress && UNFINISHED[status] && <Notice tone="warning" message={UNFINISHED[status]} />}
    </SettingsRow>
  );
}
