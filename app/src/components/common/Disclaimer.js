import { Text } from './Text';

export function Disclaimer({ detail = 'If you are worried about your dog, call your vet.' }) {
  return (
    <Text variant="caption" muted centered>
      This app is not veterinary advice. {detail}
    </Text>
  );
}
