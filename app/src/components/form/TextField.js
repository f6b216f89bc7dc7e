import { StyleSheet, TextInput } from 'react-native';

import { colors, space } from '../../styles/theme';
import { Field, inputFrame, inputText } from './Field';

/** Other props go to the TextInput. */
export function TextBox({ label, error, onChange, style, ...props }) {
  return (
    <TextInput
      aria-label={label}
      aria-invalid={Boolean(error)}
      onChangeText={onChange}
      placeholderTextColor={colors.supporting}
      style={[inputFrame(error), inputText, props.multiline && styles.multiline, style]}
      {...props}
    />
  );
}

export function TextField({ hint, ...props }) {
  return (
    <Field label={props.label} hint={hint} error={props.error}>
      <TextBox {...props} />
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 88, paddingVertical: space.md, textAlignVertical: 'top' },
});
