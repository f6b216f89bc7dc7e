import { describeChange } from '@dog-app/domain/horizon/lifeChanges';
import { LIFE_CHANGE_KINDS } from '@dog-app/domain/records/choices';
import { mdiLockOutline, mdiPlus } from '@mdi/js';
import { useState } from 'react';

import { newId } from '../../utils/newId';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { SectionHeading } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { EntryRow } from '../common/EntryList';
import { Column } from '../common/Layout';
import { LifeChangeForm } from './LifeChangeForm';
import { LIFE_CHANGE_ICONS } from './lifeChangeIcons';

export function LifeChanges({ lifeChanges, profile, lastYear }) {
  const [editing, setEditing] = useState(null);
  const add = () => setEditing({ isNew: true, change: { id: newId(), kind: 'baby', year: 1 } });

  return (
    <Column gap="sm">
      <SectionHeading
        title="Life changes"
        action={<Button small icon={mdiPlus} title="Add" label="Add a life change" onPress={add} />}
      />
      {lifeChanges.length === 0 && (
        <EmptyState message="Expecting a baby, a move, more travel or retirement? Add it to see what it does to the match." />
      )}
      {lifeChanges.map((change) => (
        <EntryRow
          key={change.id}
          icon={LIFE_CHANGE_ICONS[change.kind]}
          title={`${LIFE_CHANGE_KINDS[change.kind]} · year ${change.year}`}
          detail={describeChange(change, profile.currency)}
          onPress={() => setEditing({ change })}
        >
          {change.year > lastYear && <Badge icon={mdiLockOutline} text="Beyond the free years" />}
        </EntryRow>
      ))}
      {editing && (
        <LifeChangeForm {...editing} profile={profile} onClose={() => setEditing(null)} />
      )}
    </Column>
  );
}
