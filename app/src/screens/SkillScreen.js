import { Screen } from '../components/common/Screen';

export function SkillScreen() {
  return <Screen title="Skill" />;
}
