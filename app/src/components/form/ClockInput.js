import { localDay, localNoon } from '@dog-app/domain/calendar/days';
import { formatDay } from '@dog-app/domain/calendar/format';
import { mdiClose } from '@mdi/js';
import DateTimePicker from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { colors } from '../../styles/theme';
import { IconButton } from '../common/Button';
import { Row } from '../common/Layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { inputFrame } from './Field';

const MODES = {
  date: { toDate: localNoon, fromDate: localDay, show: formatDay, prompt: 'Choose a date' },
  time: {
    // Any day without a clock change will do.
    toDate: (time) => new Date(2001, 0, 15, ...time.split(':').map(Number)),
    fromDate: (date) => format(date, 'HH:mm'),
    show: (time) => time,
    prompt: 'Choose a time',
  },
};

/** The platform's picker for a `YYYY-MM-DD` date or an `HH:mm` time. */
export function ClockInput({ mode, label, error, optional, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const { toDate, fromDate, show, prompt } = MODES[mode];
  const isWheel = Platform.OS === 'ios';
  const shown = value ? show(value) : prompt;

  function toggle() {
    // A wheel reports only movement, so what it first shows has to count as chosen.
    if (isWheel && !value) onChange(fromDate(new Date()));
    setIsOpen(!isOpen);
  }

  function choose(event, date) {
    setIsOpen(isWheel);
    onChange(fromDate(date));
  }

  function clear() {
    setIsOpen(false);
    onChange('');
  }

  return (
    <>
      <Row gap="xs">
        <Touchable
          label={`${label}: ${shown}`}
          onPress={toggle}
          style={[inputFrame(error), styles.value]}
        >
          <Text muted={!value}>{shown}</Text>
        </Touchable>
        {optional && value ? (
          <IconButton icon={mdiClose} label={`Clear ${label}`} onPress={clear} />
        ) : null}
      </Row>
      {isOpen && (
        <DateTimePicker
          mode={mode}
          display={isWheel ? 'spinner' : 'default'}
          themeVariant="light"
          accentColor={colors.olive}
          value={value ? toDate(value) : new Date()}
          onValueChange={choose}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1 },
});
