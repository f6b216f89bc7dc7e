import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors, radius, space, type } from '../../styles/theme';
import { Column } from '../common/Layout';
import { Text } from '../common/Text';

/** The label above an input, and its error or hint beneath. */
export function Field({ label, hint, error, children }) {
  useAnnouncement(error);
  return (
    <Column gap="xs">
      {label ? (
        <Text variant="smallStrong" color={colors.oliveDark}>
          {label}
        </Text>
      ) : null}
      {children}
      {error ? (
        <Text role="alert" variant="small" color={colors.error}>
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="small" muted>
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

export const inputFrame = (error) => ({
  minHeight: 48,
  paddingLeft: space.md,
  paddingRight: space.md,
  backgroundColor: colors.card,
  borderStyle: 'solid',
  borderWidth: error ? 2 : 1,
  borderColor: error ? colors.error : colors.controlOutline,
  borderRadius: radius.control,
});

export const inputText = {
  fontFamily: type.body.fontFamily,
  fontSize: type.body.fontSize,
  color: colors.text,
};
