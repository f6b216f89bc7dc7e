import { formatDay } from '@dog-app/domain/calendar/format';
import { reminderIdFor } from '@dog-app/domain/health/dueDates';
import { dayOf } from '@dog-app/domain/reminders/wallClock';
import { useState } from 'react';

import { useToday } from '../../store/clock';
import { useReminders } from '../../store/reminders';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { SettingsRow } from '../common/SettingsRow';
import { HEALTH_ICONS } from './healthIcons';

const SHOWN_AT_FIRST = 3;

function describe({ nextDue }, reminder, today) {
  const due = `${nextDue < today ? 'Overdue since' : 'Due'} ${formatDay(nextDue)}`;
  if (!reminder) return due;
  const day = dayOf(reminder.dueAt);
  return `${due}\nReminder set${day === nextDue ? '' : ` for ${formatDay(day)}`}`;
}

/**
 * The due dates that still stand: the soonest few, and that of the entry just saved.
 * `onRemind(entry, reminder)` gets the entry's reminder, if it has one.
 */
export function DueDates({ dog, entries, savedId, onRemind }) {
  const today = useToday();
  const reminders = useReminders(dog.id);
  const [showsAll, setShowsAll] = useState(false);
  const few = entries.filter(({ id }, index) => index < SHOWN_AT_FIRST || id === savedId);

  return (
    <Card title="Due next">
      {(showsAll ? entries : few).map((entry) => {
        const reminderId = reminderIdFor(entry);
        const reminder = reminders.find(({ id, done }) => id === reminderId && !done);
        return (
          <SettingsRow
            key={entry.id}
            icon={HEALTH_ICONS[entry.type]}
            title={entry.title}
            description={describe(entry, reminder, today)}
            action={
              <Button
                small
                variant={reminder ? 'plain' : 'outline'}
                title={reminder ? 'Change' : 'Remind me'}
                label={`${reminder ? 'Change reminder' : 'Remind me'}: ${entry.title}`}
                onPress={() => onRemind(entry, reminder)}
              />
            }
          />
        );
      })}
      {entries.length > few.length && (
        <Button
          small
          variant="plain"
          title={showsAll ? 'Show fewer' : `Show all ${entries.length}`}
          onPress={() => setShowsAll(!showsAll)}
        />
      )}
    </Card>
  );
}
