import { mdiMapMarkerQuestionOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** For a link to something that is not there, such as a deleted dog. */
export function MissingScreen({ message = 'This link does not lead to a page of the app.' }) {
  const navigation = useNavigation();
  return (
    <Screen title="Not found" back>
      <EmptyState icon={mdiMapMarkerQuestionOutline} message={message}>
        <Button title="Go to the start" onPress={() => navigation.popTo('Tabs')} />
      </EmptyState>
    </Screen>
  );
}
