import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useAction } from '../../hooks/useAction';
import { backUp, cancelBackup, useBackupProgress } from '../../store/backup';
import { showToast } from '../../utils/toast';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { TransferProgress } from './TransferProgress';

/** Offers to back up over `revision`. `onOutdated` is called if yet another backup has arrived. */
export function ReplaceBackup({ revision, onOutdated }) {
  const navigation = useNavigation();
  const { progress } = useBackupProgress();
  const [isAsking, setIsAsking] = useState(false);

  const [replace] = useAction(async () => {
    const outcome = await backUp({ replacing: revision });
    if (outcome === 'conflict') onOutdated();
    if (outcome !== 'done') return;
    showToast('Backed up.');
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <>
      {progress ? (
        <TransferProgress progress={progress} onCancel={cancelBackup} />
      ) : (
        <Button
          variant="outline"
          title="Back up this device instead"
          onPress={() => setIsAsking(true)}
        />
      )}
      {isAsking && (
        <ConfirmDialog
          destructive
          title="Replace the backup?"
          message="This device’s data becomes your latest backup. The present one becomes the earlier backup, and any older one is removed."
          confirmTitle="Replace"
          // Not awaited: the dialog closes, to uncover the upload's progress and Cancel.
          onConfirm={() => void replace()}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
