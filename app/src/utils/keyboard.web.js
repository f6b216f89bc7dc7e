const ARROW_STEPS = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };
const GROUPS = { radio: 'radiogroup', tab: 'tablist' };

function chooseNeighbour(control, role, step) {
  const group = control.closest(`[role=${GROUPS[role]}]`);
  const options = [...(group?.querySelectorAll(`[role=${role}]`) ?? [])];
  const neighbour = options.at((options.indexOf(control) + step) % options.length);
  neighbour?.focus();
  neighbour?.click();
}

/** The keys that a role promises and react-native-web leaves out: space, and arrows in a group. */
export const keysFor = (role) => (event) => {
  const step = role in GROUPS && ARROW_STEPS[event.key];
  if (role === 'button' || !(step || event.key === ' ')) return;
  event.preventDefault();
  if (step) chooseNeighbour(event.currentTarget, role, step);
  else event.currentTarget.click();
};

/** For an element that `catchLostFocus` may focus, and Tab passes by. */
export const landingProps = { tabIndex: -1, style: { outlineStyle: 'none' } };

/** Gives `element` the focus if the control that had it has gone or been hidden. */
export function catchLostFocus(element) {
  if (!document.activeElement?.offsetParent) element?.focus({ preventScroll: true });
}
