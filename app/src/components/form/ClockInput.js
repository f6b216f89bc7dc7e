import { localDay, localNoon } from '@dog-app/domain/calendar/days';
import { formatDay } from '@dog-app/domain/calendar/format';
import { mdiClose } from '@mdi/js';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { useState } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';

import { IconButton } from '../common/Button';
import { Row } from '../common/Layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { inputFrame } from './Field';

const MODES = {
  date: { toDate: localNoon, fromDate: localDay, show: formatDay, prompt: 'Choose a date' },
  time: {
    // A day with no clock change, in this year: Hermes gives past years today's offset.
    toDate: (time) => new Date(new Date().getFullYear(), 0, 15, ...time.split(':').map(Number)),
    fromDate: (date) => format(date, 'HH:mm'),
    show: (time) => time,
    prompt: 'Choose a time',
  },
};

/** The platform's picker for a `YYYY-MM-DD` date or an `HH:mm` time. */
export function ClockInput({ mode, label, error, optional, value, onChange }) {
  const [showsWheel, setShowsWheel] = useState(false);
  const { toDate, fromDate, show, prompt } = MODES[mode];
  const shown = value ? show(value) : prompt;
  const picker = {
    mode,
    value: value ? toDate(value) : new Date(),
    onValueChange: (event, date) => onChange(fromDate(date)),
  };

  function open() {
    Keyboard.dismiss();
    // As a component, Android's dialog would lose its selection whenever the form redraws.
    if (Platform.OS === 'android') return DateTimePickerAndroid.open(picker);
    // A wheel reports only movement, so what it first shows has to count as chosen.
    if (!value) onChange(fromDate(picker.value));
    setShowsWheel(!showsWheel);
  }

  function clear() {
    setShowsWheel(false);
    onChange('');
  }

  return (
    <>
      <Row gap="xs">
        <Touchable
          label={`${label}: ${shown}`}
          onPress={open}
          style={[inputFrame(error), styles.value]}
        >
          <Text muted={!value}>{shown}</Text>
        </Touchable>
        {optional && value ? (
          <IconButton icon={mdiClose} label={`Clear ${label}`} onPress={clear} />
        ) : null}
      </Row>
      {showsWheel && <DateTimePicker {...picker} display="spinner" themeVariant="light" />}
    </>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1 },
});
