import { StyleSheet } from 'react-native';

import { colors, radius, space } from '../../styles/theme';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

/** A dashed box with one sentence. `children` hold the next action. */
export function EmptyState({ icon, title, message, children }) {
  return (
    <Column style={styles.box}>
      {icon && <Icon path={icon} size={36} />}
      {title ? (
        <Text variant="section" centered>
          {title}
        </Text>
      ) : null}
      <Text muted centered>
        {message}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    alignItems: 'center',
    padding: space.xl,
    backgroundColor: colors.panel,
    borderColor: colors.outline,
    borderStyle: 'dashed',
    borderWidth: 1,
    borderRadius: radius.card,
  },
});
