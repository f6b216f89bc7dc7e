import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useAction } from '../../hooks/useAction';
import { startOverAt } from '../../navigation/routes';
import {
  backUp,
  cancelBackup,
  restoreBackup,
  useBackupProgress,
  useSyncState,
} from '../../store/backup';
import { showToast } from '../../utils/toast';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { Notice } from '../common/Notice';
import { BackupComparison } from './BackupComparison';
import { TransferProgress } from './TransferProgress';

const QUESTIONS = {
  restore: {
    title: 'Replace this device’s data?',
    message:
      'The profile, dogs and records on this device give way to the backup’s. This cannot be undone.',
    confirmTitle: 'Restore',
  },
  replace: {
    title: 'Replace the backup?',
    message:
      'This device’s data becomes your latest backup. The one shown is kept until your next backup.',
    confirmTitle: 'Replace',
  },
};

/** A fetched backup, and what can be done with it. `onOutdated` fetches it again. */
export function RestoreChoices({ backup, device, onOutdated }) {
  const navigation = useNavigation();
  const { progress } = useBackupProgress();
  const { status, revision } = useSyncState() ?? {};
  const [question, setQuestion] = useState(null);
  const canReplace =
    backup.isLatest && !device.isEmpty && (revision !== backup.revision || !device.isWhole);

  async function restore() {
    await restoreBackup(backup);
    showToast('Backup restored.');
    startOverAt(navigation, backup.summary.dogNames.length > 0 ? 'MyDogs' : 'Matches');
  }
  const [restoreUnasked, isRestoring] = useAction(restore);

  const [replace] = useAction(async () => {
    const outcome = await backUp({ replacing: backup });
    if (outcome === 'conflict') onOutdated();
    if (outcome !== 'done') return;
    showToast('Backed up.');
    if (navigation.isFocused()) navigation.goBack();
  });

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
      {progress ? (
        <TransferProgress progress={progress} onCancel={cancelBackup} />
      ) : (
        <>
          <Button
            title="Restore this backup"
            busy={isRestoring}
            onPress={device.isEmpty ? restoreUnasked : () => setQuestion('restore')}
          />
          {canReplace && (
            <Button
              variant="outline"
              title="Keep this device’s data instead"
              onPress={() => setQuestion('replace')}
            />
          )}
        </>
      )}
      {question && (
        <ConfirmDialog
          destructive
          {...QUESTIONS[question]}
          // The dialog closes on an upload, to uncover its progress and Cancel.
          onConfirm={question === 'restore' ? restore : () => void replace()}
          onClose={() => setQuestion(null)}
        />
      )}
    </>
  );
}
