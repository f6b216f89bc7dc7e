import { SHORTEST_PASSWORD, signInSchema } from '@dog-app/domain/account/schemas';
import { mdiEyeOffOutline, mdiEyeOutline } from '@mdi/js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { signIn } from '../../store/account';
import { showError } from '../../utils/toast';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { textField } from '../form/fields';
import { FormFields } from '../form/FormFields';
import { useRecordForm } from '../form/useRecordForm';

const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false };

/** Signs in, or with `create` makes an account. What was typed stays after a failure. */
export function SignInForm({ create = false, onSignedIn }) {
  const [isPasswordShown, setIsPasswordShown] = useState(false);
  const form = useRecordForm({
    schema: signInSchema,
    record: { create },
    fields: [
      textField('email', 'Email', { ...AS_TYPED, inputMode: 'email', autoComplete: 'email' }),
      textField('password', 'Password', {
        ...AS_TYPED,
        secureTextEntry: !isPasswordShown,
        autoComplete: create ? 'new-password' : 'current-password',
        hint: create ? `At least ${SHORTEST_PASSWORD} characters.` : undefined,
      }),
    ],
    onSave: (values) => signIn(values).then(onSignedIn, showError),
  });

  return (
    <>
      <FormFields form={form} />
      <Button
        small
        variant="plain"
        icon={isPasswordShown ? mdiEyeOffOutline : mdiEyeOutline}
        title={isPasswordShown ? 'Hide password' : 'Show password'}
        style={styles.reveal}
        onPress={() => setIsPasswordShown(!isPasswordShown)}
      />
      {create && (
        <Notice
          tone="warning"
          message="There is no password reset, so keep your password somewhere safe."
        />
      )}
      <Button
        title={create ? 'Create account' : 'Sign in'}
        busy={form.busy}
        onPress={form.submit}
      />
    </>
  );
}

const styles = StyleSheet.create({
  reveal: { alignSelf: 'flex-start', paddingHorizontal: 0, marginVertical: -8 },
});
