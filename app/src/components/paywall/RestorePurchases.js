import { useAction } from '../../hooks/useAction';
import { billing } from '../../store/billing';
import { showToast } from '../../utils/toast';
import { Button } from '../common/Button';

export function RestorePurchases(props) {
  const [restore, busy] = useAction(async () => {
    const { isPro } = await billing.restore();
    showToast(isPro ? 'Your subscription is restored' : 'No active subscription was found');
  });
  return (
    <Button
      small
      variant="plain"
      title="Restore purchases"
      busy={busy}
      onPress={restore}
      {...props}
    />
  );
}
