import { mdiCloudOffOutline } from '@mdi/js';

import { ReplaceBackup } from '../components/account/ReplaceBackup';
import { RestoreChoices } from '../components/account/RestoreChoices';
import { SignInForm } from '../components/account/SignInForm';
import { TransferProgress } from '../components/account/TransferProgress';
import { useFetchedBackup } from '../components/account/useFetchedBackup';
import { Button } from '../components/common/Button';
import { Card } from '../components/common/Card';
import { EmptyState } from '../components/common/EmptyState';
import { Notice } from '../components/common/Notice';
import { Screen } from '../components/common/Screen';
import { Text } from '../components/common/Text';
import { useAction } from '../hooks/useAction';
import { signOut, useSession } from '../store/account';

function NoBackup({ email }) {
  const [leave] = useAction(signOut);
  return (
    <EmptyState
      icon={mdiCloudOffOutline}
      title="No backup yet"
      message={`Nothing has been backed up to ${email}. On the phone that has your records, open Settings and press Backup now.`}
    >
      <Button variant="plain" title="Use another account" onPress={leave} />
    </EmptyState>
  );
}

function AccountBackup({ email }) {
  const { progress, error, backup, device, previous, load, cancel } = useFetchedBackup();
  const reload = () => load({ previous });

  if (progress) {
    return (
      <Card>
        <TransferProgress progress={progress} onCancel={cancel} />
      </Card>
    );
  }
  return (
    <>
      {error && (
        <Notice
          tone={error.code === 'cancelled' ? 'neutral' : 'error'}
          message={`${error.message} Nothing on this device was changed.`}
        />
      )}
      {backup && <RestoreChoices backup={backup} device={device} onOutdated={reload} />}
      {backup === null &&
        (previous ? (
          <EmptyState message="There is no earlier backup." />
        ) : (
          <NoBackup email={email} />
        ))}
      {!backup && <Button variant="outline" title="Try again" onPress={reload} />}
      {(previous || backup || error) && (
        <Button
          variant="plain"
          title={previous ? 'See the latest backup' : 'See the earlier backup'}
          onPress={() => load({ previous: !previous })}
        />
      )}
      {error?.revision && !previous && !device.isEmpty && (
        <ReplaceBackup revision={error.revision} onOutdated={reload} />
      )}
    </>
  );
}

export function RestoreScreen() {
  const { account, hasExpired } = useSession();
  return (
    <Screen back title="Restore a backup">
      {account && <AccountBackup key={account.userId} email={account.email} />}
      {account === null && (
        <>
          <Text muted>
            {hasExpired && 'Your sign-in has expired. '}
            Sign in to the account that holds your backup. You will see what is in it before
            anything changes.
          </Text>
          <Card>
            <SignInForm />
          </Card>
        </>
      )}
    </Screen>
  );
}
