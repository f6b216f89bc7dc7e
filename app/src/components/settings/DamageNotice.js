import { joinWords } from '@dog-app/domain/text/words';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDamagedSlots } from '../../store/ownerData';
import { space } from '../../styles/theme';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

const WORDS = {
  profile: 'your profile',
  units: 'your units',
  marks: 'saved breeds',
  lifeChanges: 'life changes',
  dogs: 'your list of dogs',
  reminders: 'reminders',
  sessions: 'training sessions',
  healthEntries: 'health entries',
  expenses: 'expenses',
  entitlement: 'your subscription',
  questions: 'your questions',
};

function describeSlot(name) {
  const [kind, , year] = name.split('/');
  return year ? `${WORDS[kind]} from ${year}` : (WORDS[kind] ?? 'the app’s own settings');
}

/** Reports stored values that could not be read, once per launch. */
export function DamageNotice() {
  const damaged = useDamagedSlots();
  const [acknowledged, setAcknowledged] = useState([]);
  const unseen = damaged.filter((name) => !acknowledged.includes(name));
  if (unseen.length === 0) return null;

  const parts = joinWords([...new Set(unseen.map(describeSlot))].slice(0, 5));
  return (
    <View style={styles.frame}>
      <Notice
        tone="error"
        title="Some saved data could not be read"
        message={`This affects ${parts}. The unreadable part is kept on this device, and everything else is safe. If you have a backup, you can restore it from Settings.`}
      >
        <Button small variant="outline" title="Got it" onPress={() => setAcknowledged(damaged)} />
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { padding: space.sm },
});
