import { colors } from '../../styles/theme';
import { Emblem } from './Emblem';
import { SKILL_ICONS } from './icons';
import { Pop } from './Pop';

/** The ground of a card that presents one skill. */
export const skillGround = { backgroundColor: colors.goodTint, borderColor: colors.oliveSoft };

export function SkillEmblem({ skill }) {
  return (
    <Pop value={skill.id}>
      <Emblem icon={SKILL_ICONS[skill.id]} size={56} ground={colors.card} ring={colors.oliveSoft} />
    </Pop>
  );
}
