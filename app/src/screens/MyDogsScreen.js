import { Screen } from '../components/common/Screen';

export function MyDogsScreen() {
  return <Screen title="MyDogs" />;
}
