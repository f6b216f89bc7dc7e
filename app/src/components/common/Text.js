import { StyleSheet, Text as NativeText } from 'react-native';

import { colors, type } from '../../styles/theme';

/** `variant` is a key of the theme's `type`, and `color` one of its `colors`. */
export function Text({ variant = 'body', color = colors.text, muted, centered, style, ...props }) {
  return (
    <NativeText
      style={[
        variants[variant],
        { color: muted ? colors.supporting : color },
        centered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

export function Heading({ level = 2, variant = 'section', ...props }) {
  return <Text role="heading" aria-level={level} variant={variant} {...props} />;
}

const variants = StyleSheet.create(type);

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
