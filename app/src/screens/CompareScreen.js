import { Screen } from '../components/common/Screen';

export function CompareScreen() {
  return <Screen title="Compare" />;
}
