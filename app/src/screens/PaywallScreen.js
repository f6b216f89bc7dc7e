import { Screen } from '../components/common/Screen';

export function PaywallScreen() {
  return <Screen title="Paywall" />;
}
