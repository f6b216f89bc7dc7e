import { everyStanding } from '@dog-app/domain/training/ladder';

import { SelectField } from '../form/SelectField';

/** The skills that have sessions, as `{ id: title }` with their counts. */
const practisedSkills = (ladder) =>
  Object.fromEntries(
    everyStanding(ladder)
      .filter(({ sessionCount }) => sessionCount > 0)
      .map(({ skill, sessionCount }) => [skill.id, `${skill.name} (${sessionCount})`]),
  );

/** Narrows the log to one skill. A `value` of '' shows all. */
export function LogFilter({ training: { sessions, ladder }, value, onChange }) {
  return (
    <SelectField
      label="Filter by skill"
      options={{ '': `All skills (${sessions.length})`, ...practisedSkills(ladder) }}
      value={value}
      onChange={onChange}
    />
  );
}
