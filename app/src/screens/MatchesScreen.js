import { Screen } from '../components/common/Screen';

export function MatchesScreen() {
  return <Screen title="Matches" />;
}
