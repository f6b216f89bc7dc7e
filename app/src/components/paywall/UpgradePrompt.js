import { mdiLockOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';

import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

/** Stands where something paid would be. */
export function UpgradePrompt({ title, message }) {
  const navigation = useNavigation();
  return (
    <Notice tone="neutral" icon={mdiLockOutline} title={title} message={message}>
      <Button
        small
        title="Upgrade"
        label={`Upgrade: ${title}`}
        onPress={() => navigation.navigate('Paywall')}
      />
    </Notice>
  );
}
