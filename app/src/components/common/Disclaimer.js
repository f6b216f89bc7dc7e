import { Text } from './Text';

export function Disclaimer({ aboutBreeds }) {
  const detail = aboutBreeds
    ? 'Breed figures are typical ranges, and any one dog can fall outside them.'
    : 'If you are worried about your dog, call your vet.';
  return (
    <Text variant="caption" muted centered>
      This app is not veterinary advice. {detail}
    </Text>
  );
}
