import { mdiClose, mdiHeart, mdiHeartOutline, mdiUndo } from '@mdi/js';

import { Button } from '../common/Button';
import { markWithUndo } from './markWithUndo';

/** Save and Dismiss, or Restore for a dismissed breed. */
export function MarkButtons({ breed, mark }) {
  const button = (title, icon, after, label = `${title} ${breed.name}`) => (
    <Button
      small
      variant="plain"
      icon={icon}
      title={title}
      label={label}
      onPress={() => markWithUndo(breed, mark, after)}
    />
  );
  if (mark === 'dismissed') return button('Restore', mdiUndo, null);
  return (
    <>
      {button('Dismiss', mdiClose, 'dismissed')}
      {mark === 'saved'
        ? button('Saved', mdiHeart, null, `Saved: remove ${breed.name}`)
        : button('Save', mdiHeartOutline, 'saved')}
    </>
  );
}
