import { AccountCard } from '../components/account/AccountCard';
import { Card } from '../components/common/Card';
import { Screen } from '../components/common/Screen';
import { NotificationsRow } from '../components/reminders/NotificationsRow';

export function SettingsScreen() {
  return (
    <Screen title="Settings">
      <AccountCard />
      <Card title="This device">
        <NotificationsRow />
      </Card>
    </Screen>
  );
}
