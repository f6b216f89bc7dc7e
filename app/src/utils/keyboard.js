// Phones move their screen reader's focus by themselves.

export const keysFor = () => undefined;

export const landingProps = {};

export function catchLostFocus() {}
