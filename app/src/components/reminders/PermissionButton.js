import { useAction } from '../../hooks/useAction';
import { askPermission, openSettings } from '../../store/notifications';
import { Button } from '../common/Button';

/** Asks for a permission that is undecided, and leads to the settings for one that is denied. */
export function PermissionButton({ permission, onOpenSettings = openSettings, ...props }) {
  const canAsk = permission === 'undetermined';
  const action = canAsk ? askPermission : onOpenSettings;
  const [run] = useAction(() => action());
  if (!action) return null;
  return (
    <Button
      small
      variant="outline"
      title={canAsk ? 'Allow' : 'Open settings'}
      label={canAsk ? 'Allow notifications' : undefined}
      onPress={run}
      {...props}
    />
  );
}
