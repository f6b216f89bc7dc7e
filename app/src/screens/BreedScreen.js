import { Screen } from '../components/common/Screen';

export function BreedScreen() {
  return <Screen title="Breed" />;
}
