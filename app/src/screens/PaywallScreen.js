import { PAID_FEATURES } from '@dog-app/domain/billing/access';
import { mdiCheck } from '@mdi/js';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../components/common/Icon';
import { Column, Row } from '../components/common/Layout';
import { Screen } from '../components/common/Screen';
import { Heading, Text } from '../components/common/Text';
import { BillingSwitches } from '../components/paywall/BillingSwitches';
import { PlanCard } from '../components/paywall/PlanCard';
import { RestorePurchases } from '../components/paywall/RestorePurchases';
import { useAction } from '../hooks/useAction';
import { billing, useAccess, useBillingSwitches, useEntitlement } from '../store/billing';
import { colors, space } from '../styles/theme';
import { showError, showToast } from '../utils/toast';

export function PaywallScreen({ navigation }) {
  const entitlement = useEntitlement();
  const { isPaid } = useAccess();
  const switches = useBillingSwitches();
  const [plans, setPlans] = useState([]);
  const [chosenId, setChosenId] = useState(null);

  // The trial on offer depends on both.
  useEffect(() => {
    billing.getPlans().then(setPlans, showError);
  }, [entitlement, switches]);

  const [purchase, busy] = useAction(async (planId) => {
    setChosenId(planId);
    const bought = await billing.purchase(planId);
    if (!bought) return showToast('Purchase cancelled. Nothing was charged.');
    showToast(bought.isTrial ? 'Your free trial has started' : 'You are subscribed');
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <Screen back title="Subscription">
      <Heading variant="headline" color={colors.oliveDark}>
        See the whole life, before you choose
      </Heading>
      <Column gap="sm" role="list">
        {PAID_FEATURES.map((feature) => (
          <Row key={feature} top role="listitem">
            <Icon path={mdiCheck} size={22} />
            <Text style={styles.feature}>{feature}</Text>
          </Row>
        ))}
      </Column>
      <Row wrap gap="lg" style={styles.plans}>
        {plans.map((plan) => (
          <PlanCard
            key={plan.id}
            plan={plan}
            isCurrent={isPaid && entitlement.plan === plan.id}
            busy={busy && chosenId === plan.id}
            onChoose={() => purchase(plan.id)}
          />
        ))}
      </Row>
      <Column gap="none">
        <Text variant="smallStrong" centered>
          Test purchase: nothing is charged
        </Text>
        <Text variant="small" muted centered>
          Your records, logs and reminders are always free, and stay if a subscription ends.
        </Text>
        <RestorePurchases />
        <BillingSwitches />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  feature: { flex: 1 },
  plans: { alignItems: 'stretch', marginTop: space.sm },
});
