import { countOf } from '@dog-app/domain/text/words';
import { mdiLockOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space } from '../../styles/theme';
import { cardFrame } from '../common/Card';
import { Icon } from '../common/Icon';
import { Column } from '../common/Layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { UpgradePrompt } from '../paywall/UpgradePrompt';

const ROWS_DRAWN = 3;

export function LockedMatches({ ranks }) {
  const navigation = useNavigation();
  return (
    <Column gap="sm">
      {ranks.slice(0, ROWS_DRAWN).map((rank) => (
        <Touchable
          key={rank}
          label={`No. ${rank}, locked`}
          onPress={() => navigation.navigate('Paywall')}
          style={[cardFrame, styles.row]}
        >
          <Text variant="smallStrong" muted>
            No. {rank}
          </Text>
          <View style={styles.blank} />
          <Icon path={mdiLockOutline} size={20} />
        </Touchable>
      ))}
      <UpgradePrompt
        title={`${countOf(ranks.length, 'more breed')} ranked for you`}
        message="Subscribe to see every place and score. You can read about any breed in the Library for free."
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.lg },
  blank: { flex: 1, height: 12, backgroundColor: colors.oliveFaint, borderRadius: radius.round },
});
