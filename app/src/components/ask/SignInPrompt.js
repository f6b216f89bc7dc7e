import { FREE_QUESTIONS_PER_MONTH } from '@dog-app/domain/ask/schemas';
import { mdiChatQuestionOutline, mdiPhoneAlert } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';

import { useSession } from '../../store/account';
import { Button } from '../common/Button';
import { Disclaimer } from '../common/Disclaimer';
import { EmptyState } from '../common/EmptyState';
import { Notice } from '../common/Notice';

export function SignInPrompt() {
  const navigation = useNavigation();
  const hasExpired = useSession((session) => session.hasExpired);

  return (
    <>
      <EmptyState
        icon={mdiChatQuestionOutline}
        title={hasExpired ? 'Your sign-in has expired' : 'Sign in to ask a question'}
        message={`Get automated answers about life with your dog, from their record and your profile. You get ${FREE_QUESTIONS_PER_MONTH} free questions a month.`}
      >
        <Button title="Sign in" onPress={() => navigation.navigate('SignIn')} />
      </EmptyState>
      <Notice
        tone="warning"
        icon={mdiPhoneAlert}
        title="In an emergency, don’t wait"
        message="Phone a vet straight away if your dog may have eaten poison, has collapsed, is struggling to breathe, has a swollen belly or is badly hurt."
      />
      <Disclaimer />
    </>
  );
}
