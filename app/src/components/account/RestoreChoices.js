import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useAction } from '../../hooks/useAction';
import { startOverAt } from '../../navigation/routes';
import { restoreBackup, useSyncState } from '../../store/backup';
import { showToast } from '../../utils/toast';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { Notice } from '../common/Notice';
import { BackupComparison } from './BackupComparison';
import { ReplaceBackup } from './ReplaceBackup';

/** A fetched backup, and what can be done with it. `onOutdated` fetches it again. */
export function RestoreChoices({ backup, device, onOutdated }) {
  const navigation = useNavigation();
  const { status, revision } = useSyncState() ?? {};
  const [isAsking, setIsAsking] = useState(false);

  async function restore() {
    await restoreBackup(backup);
    showToast('Backup restored.');
    startOverAt(navigation, backup.summary.dogNames.length > 0 ? 'MyDogs' : 'Matches');
  }
  const [restoreUnasked, isRestoring] = useAction(restore);
  const wouldConflict = revision !== backup.revision || !device.isWhole;
  const hasNothingToLose = device.isEmpty && device.isWhole;

  return (
    <>
      {status === 'conflict' && (
        <Notice
          tone="warning"
          title="Your account already has a backup"
          message={`${device.isWhole ? 'This device has not restored it' : 'Some of this device’s data could not be read'}, so nothing was replaced.`}
        />
      )}
      <BackupComparison backup={backup} device={device} />
      <Button
        title="Restore this backup"
        busy={isRestoring}
        onPress={hasNothingToLose ? restoreUnasked : () => setIsAsking(true)}
      />
      {backup.isLatest && wouldConflict && !device.isEmpty && (
        <ReplaceBackup revision={backup.revision} onOutdated={onOutdated} />
      )}
      {isAsking && (
        <ConfirmDialog
          destructive
          title="Replace this device’s data?"
          message="The profile, dogs and records on this device are replaced with those in the backup. This cannot be undone."
          confirmTitle="Restore"
          onConfirm={restore}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
