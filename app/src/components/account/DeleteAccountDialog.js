import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { deleteAccount } from '../../store/account';
import { showToast } from '../../utils/toast';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { Text } from '../common/Text';
import { CheckField } from '../form/Choices';

export function DeleteAccountDialog({ onClose }) {
  const navigation = useNavigation();
  const [eraseDevice, setEraseDevice] = useState(false);

  async function remove() {
    await deleteAccount({ eraseDevice });
    showToast(`Account deleted. This device’s data was ${eraseDevice ? 'erased' : 'kept'}.`);
    if (eraseDevice) navigation.reset({ routes: [{ name: 'Welcome' }] });
  }

  return (
    <ConfirmDialog
      destructive
      title="Delete your account?"
      message="Your account and its backups are removed from the server. This cannot be undone."
      confirmTitle="Yes, delete"
      onConfirm={remove}
      onClose={onClose}
    >
      <CheckField
        label="Also erase device data"
        hint="Your profile, dogs and records on this device."
        value={eraseDevice}
        onChange={setEraseDevice}
      />
      <Text variant="small" muted centered>
        Deleting your account does not cancel a subscription.
      </Text>
    </ConfirmDialog>
  );
}
