import { Screen } from '../components/common/Screen';

export function LibraryScreen() {
  return <Screen title="Library" />;
}
