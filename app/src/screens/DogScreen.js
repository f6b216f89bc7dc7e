import { MissingScreen } from '../components/common/MissingScreen';
import { Screen } from '../components/common/Screen';
import { SegmentedTabs } from '../components/common/SegmentedTabs';
import { ExpensesSection } from '../components/expenses/ExpensesSection';
import { HealthSection } from '../components/health/HealthSection';
import { RemindersSection } from '../components/reminders/RemindersSection';
import { TrainingSection } from '../components/training/TrainingSection';
import { useDog } from '../store/dogs';

const TITLES = {
  training: 'Training',
  health: 'Health',
  expenses: 'Expenses',
  reminders: 'Reminders',
};

// Each section takes `dog`, and brings its own Page or EntryList.
const SECTIONS = {
  training: TrainingSection,
  health: HealthSection,
  expenses: ExpensesSection,
  reminders: RemindersSection,
};

export function DogScreen({ navigation, route: { params } }) {
  const dog = useDog(params.dogId);
  if (!dog) return <MissingScreen message="This dog is not on this device." />;

  const section = Object.keys(SECTIONS).find((key) => key === params.section) ?? 'training';
  const Section = SECTIONS[section];
  return (
    <Screen
      back
      title={dog.name}
      scroll={false}
      pinned={
        <SegmentedTabs
          label="Records"
          tabs={TITLES}
          value={section}
          onChange={(next) => navigation.setParams({ section: next })}
        />
      }
    >
      <Section key={dog.id} dog={dog} />
    </Screen>
  );
}
