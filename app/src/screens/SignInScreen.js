import { useState } from 'react';

import { SignInForm } from '../components/account/SignInForm';
import { Button } from '../components/common/Button';
import { Card } from '../components/common/Card';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { SegmentedTabs } from '../components/common/SegmentedTabs';
import { Text } from '../components/common/Text';
import { useAccount } from '../store/account';
import { showToast } from '../utils/toast';

const MODES = { existing: 'I have an account', create: 'I’m new here' };

export function SignInScreen({ navigation }) {
  const account = useAccount();
  const [mode, setMode] = useState('existing');
  const create = mode === 'create';

  function finish() {
    showToast(create ? 'Your account is ready.' : 'You’re signed in.');
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen back title={create ? 'Create an account' : 'Sign in'}>
      {account ? (
        <EmptyState title="You’re signed in" message={account.email}>
          <Button title="Continue" onPress={navigation.goBack} />
        </EmptyState>
      ) : (
        <>
          <Text muted>
            An account lets you back up, move to a new phone and ask questions. Everything else
            works without one.
          </Text>
          <SegmentedTabs label="Account" tabs={MODES} value={mode} onChange={setMode} />
          <Card>
            <SignInForm create={create} onSignedIn={finish} />
          </Card>
        </>
      )}
    </Screen>
  );
}
