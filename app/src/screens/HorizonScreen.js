import { Screen } from '../components/common/Screen';

export function HorizonScreen() {
  return <Screen title="Horizon" />;
}
