import { mdiChevronDown, mdiChevronUp } from '@mdi/js';
import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { Field, inputFrame, inputText } from './Field';

/** One of many, with the platform's picker. `options` maps each value to its title; '' is "none". */
export function SelectField({ label, hint, error, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);

  function toggle() {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  const picker = (
    <Picker
      aria-label={label}
      // The phones' pickers forward only this one.
      accessibilityLabel={label}
      selectedValue={value}
      onValueChange={(chosen) => onChange(chosen)}
      style={[inputText, Platform.OS === 'web' && [inputFrame(error), styles.browser]]}
      itemStyle={inputText}
    >
      {Object.entries(options).map(([key, title]) => (
        <Picker.Item key={key} value={key} label={title} />
      ))}
    </Picker>
  );

  return (
    <Field label={label} hint={hint} error={error}>
      {Platform.select({
        web: (
          <View>
            {picker}
            <View style={styles.arrow}>
              <Icon path={mdiChevronDown} />
            </View>
          </View>
        ),
        android: <View style={[inputFrame(error), styles.flush]}>{picker}</View>,
        // On iOS the picker is a tall wheel, so it stays folded until asked for.
        ios: (
          <>
            <Touchable
              label={`${label}: ${options[value]}`}
              aria-expanded={isOpen}
              onPress={toggle}
              style={[inputFrame(error), styles.folded]}
            >
              <Text style={styles.value}>{options[value]}</Text>
              <Icon path={isOpen ? mdiChevronUp : mdiChevronDown} />
            </Touchable>
            {isOpen && picker}
          </>
        ),
      })}
    </Field>
  );
}

const styles = StyleSheet.create({
  browser: { appearance: 'none', paddingRight: 40, textOverflow: 'ellipsis' },
  arrow: { position: 'absolute', top: 12, right: 10, pointerEvents: 'none' },
  flush: { paddingLeft: 0, paddingRight: 0 },
  folded: { flexDirection: 'row', alignItems: 'center' },
  value: { flex: 1 },
});
