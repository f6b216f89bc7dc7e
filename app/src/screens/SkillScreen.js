import { sessionsOfSkill } from '@dog-app/domain/training/history';
import { findStanding } from '@dog-app/domain/training/ladder';
import { useMemo } from 'react';

import { SectionHeading } from '../components/common/Card';
import { EmptyState } from '../components/common/EmptyState';
import { Loading } from '../components/common/Loading';
import { MissingScreen } from '../components/common/MissingScreen';
import { Screen } from '../components/common/Screen';
import { Lesson } from '../components/training/Lesson';
import { PracticeButtons, RunningTimer } from '../components/training/PracticeControls';
import { SessionList } from '../components/training/SessionList';
import { SkillIntro } from '../components/training/SkillIntro';
import { SkillProgress } from '../components/training/SkillProgress';
import { useSessionEditor } from '../components/training/useSessionEditor';
import { useDog } from '../store/dogs';
import { useTimer, useTraining } from '../store/training';

function SkillPage({ dog, training: { sessions, ladder, today }, standing, onOpenSkill }) {
  const { skill } = standing;
  const isOpen = standing.status !== 'locked';
  const own = useMemo(() => sessionsOfSkill(sessions, skill.id), [sessions, skill]);
  const editor = useSessionEditor({ dog, ladder, onOpenSkill });
  const timer = useTimer(dog.id);

  const header = (
    <>
      <SkillIntro standing={standing} ladder={ladder} onOpenSkill={onOpenSkill} />
      <Lesson standing={standing} onMastered={() => editor.add(skill, { result: 'mastered' })} />
      {isOpen && <SkillProgress dog={dog} standing={standing} />}
      {isOpen && <SectionHeading title="Sessions" />}
    </>
  );

  return (
    <Screen
      back
      title={`${skill.name} · ${dog.name}`}
      scroll={false}
      pinned={
        timer ? (
          <RunningTimer timer={timer} editor={editor} />
        ) : (
          isOpen && <PracticeButtons primary dog={dog} skill={skill} editor={editor} />
        )
      }
    >
      <SessionList
        // A lesson with no sessions is text alone, and must still scroll by keyboard.
        tabIndex={0}
        sessions={own}
        today={today}
        header={header}
        empty={
          isOpen ? <EmptyState message="None yet. Try the steps, then add a session." /> : null
        }
        onEdit={editor.edit}
      />
      {editor.form}
    </Screen>
  );
}

export function SkillScreen({ navigation, route: { params } }) {
  const dog = useDog(params.dogId);
  const training = useTraining(dog?.id);
  if (!dog) return <MissingScreen message="This dog is not on this device." />;
  if (!training) return <Loading />;

  const standing = findStanding(training.ladder, params.skillId);
  if (!standing) return <MissingScreen message="There is no such skill." />;
  return (
    <SkillPage
      key={standing.skill.id}
      dog={dog}
      training={training}
      standing={standing}
      onOpenSkill={({ id }) => navigation.navigate('Skill', { dogId: dog.id, skillId: id })}
    />
  );
}
