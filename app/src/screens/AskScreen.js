import { Screen } from '../components/common/Screen';

export function AskScreen() {
  return <Screen title="Ask" />;
}
