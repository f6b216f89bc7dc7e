import { Screen } from '../components/common/Screen';

export function RestoreScreen() {
  return <Screen title="Restore" />;
}
