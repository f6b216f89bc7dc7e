import { mdiCloudOffOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';

import { useAccess } from '../../store/billing';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { VetLine } from './VetLine';

const KEPT = 'Your question is kept, unsent.';

function Reason({ failure }) {
  const navigation = useNavigation();
  const { isPaid } = useAccess();

  if (!failure)
    return <Notice message="Your last question was not sent. It is in the box below." />;
  if (failure.code === 'offline') {
    return (
      <Notice
        role="alert"
        tone="warning"
        icon={mdiCloudOffOutline}
        title="You’re offline"
        message={`The server can’t be reached. ${KEPT} Send it again once you’re connected.`}
      />
    );
  }
  if (failure.code !== 'limit') return <Notice tone="error" message={failure.message} />;
  return (
    <Notice
      role="alert"
      title={failure.message}
      message={
        isPaid
          ? `${KEPT} The server could not verify your subscription, so it counts your questions.`
          : `${KEPT} You get more next month, or any number with a subscription.`
      }
    >
      {!isPaid && <Button small title="See plans" onPress={() => navigation.navigate('Paywall')} />}
    </Notice>
  );
}

/** Why the last question has no answer, beneath its vet line if it needs one. */
export function UnsentNotice({ failure, unsent }) {
  return (
    <>
      {unsent && <VetLine question={unsent} />}
      <Reason failure={failure} />
    </>
  );
}
