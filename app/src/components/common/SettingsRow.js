import { StyleSheet } from 'react-native';

import { colors, space } from '../../styles/theme';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Described } from './Text';

/** A divided row of a settings card. `action` is a small button; it drops below when space is short. */
export function SettingsRow({ icon, title, description, action, children }) {
  return (
    <Column style={styles.row}>
      <Row wrap style={styles.line}>
        <Row gap="md" style={styles.words}>
          <Icon path={icon} />
          <Described title={title} description={description} />
        </Row>
        {action}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.divider },
  line: { justifyContent: 'flex-end' },
  words: { flexGrow: 1, flexBasis: 170 },
});
