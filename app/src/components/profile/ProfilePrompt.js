import { mdiCalendarWeekOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';

import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';

/** Stands where something needs the profile and there is none. */
export function ProfilePrompt({ message }) {
  const navigation = useNavigation();
  return (
    <EmptyState icon={mdiCalendarWeekOutline} message={message}>
      <Button title="Describe my week" onPress={() => navigation.navigate('Profile')} />
    </EmptyState>
  );
}
