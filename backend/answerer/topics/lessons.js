import { PEE, POO } from '../../../domain/ask/data/synonyms.js';
import { everydaySkills, skills } from '../../../domain/data/skills.js';

const TEACH = 'teach|train|learn|command|cue|trick|get_his_to|not_always|practise|practice|master';
const INDOORS = `house|inside|indoors|carpet|rug|floor|bed|sofa|couch|kitchen|apartment|flat|
  everywhere|crate|overnight|at_night`;
const LEASH = 'lead|leash';

const CUES_BY_SKILL = {
  name: `${TEACH}|respond|know|answer|recognise|recognize|ignore .. name, pay attention,
    look at_me, focus on_me`,
  sit: `${TEACH} .. sit, not|refuse sit`,
  touch: `hand touch|target, ${TEACH} .. touch`,
  down: `${TEACH} .. lie_down|lay_down, teach|train|learn .. down, down command|cue,
    not|refuse lie_down|lay_down`,
  'drop-it': `drop_it, ${TEACH} .. drop, not .. let_go|give_back|give_it_back,
    give .. back & ball|toy|not`,
  stay: `teach|train|learn|practise|practice|break|hold|get_his_to .. stay, not stay,
    stay put|still|there, make|get .. stay, stay command|cue`,
  recall: `recall, come|coming back|when_called|when_i_call|to_me, ignore .. call, not|never come,
    run|ran|bolt|take off|away, off ${LEASH}, teach|train .. come`,
  'leave-it': `leave_it, scavenge,
    pick|eat|grab|hoover .. everything|stuff|things|rubbish|trash|litter .. walk|ground|floor|
      street|outside|pavement,
    eat everything|sticks|stones|rocks|rubbish|trash`,
  'loose-leash': `pull|yank|tug|drag .. ${LEASH}|walk|me|arm|street|road, pulling|puller|pulls,
    heel, loose ${LEASH}, walk nicely|properly|calmly|beside|next_to,
    ${LEASH} train|manners|walking`,
  'door-wait': `bolt|dash|rush|barge|run|charge|dart|push .. door|gate,
    wait .. door|gate|kerb|curb`,
  greetings: `jump up|at|on|all_over,
    jump .. people|guest|visitor|me|us|everyone|stranger|kids|everybody, jumping, greet,
    knock|bowl .. over, leap|launch|climb .. people|guest|visitor|me`,
  mat: `${TEACH} .. settle|mat|place|go_to_bed|go_to_his_bed, settle .. cafe|pub|restaurant|mat`,
  toilet: `toilet|potty|house train|training|trained|break|broken,
    housetrain|housebreak|housebroken|housetraining|pee_pad|puppy_pad|wee_pad,
    ${PEE}|${POO}|toilet|mess|wet|soil|potty .. ${INDOORS}, accidents, accident .. ${INDOORS},
    ${PEE}|${POO}|toilet|potty ~ outside|garden|yard, hold .. bladder|${PEE}`,
  biting: `nip|mouthing|mouthy|nippy|bitey|land_shark,
    bite|chew|attack .. hand|ankle|feet|finger|me|us|clothes|trouser|pants|sleeve|toes|arm,
    puppy & bite|bit_me, hand|arm|ankle|finger|feet .. chew_toy|scratches|teeth, stop .. bite,
    play bite`,
  handling: `not let .. touch|handle|pick, hate|not_like .. touched|handled|picked_up|handling`,
  world: `socialise|socialize|socialisation|socialization|socialising|socializing`,
};

const HINTS_BY_SKILL = {
  sit: 'sit',
  stay: 'stay',
  'loose-leash': LEASH,
  greetings: 'jump',
  toilet: `toilet|potty|${PEE}|${POO}`,
};

// Owners name the trouble, so an answer opens with it and not with the ladder's name alone.
const TITLES = {
  recall: 'Coming back when called (Recall)',
  'loose-leash': 'Walking without pulling (Loose leash)',
  greetings: 'Instead of jumping up (Polite greetings)',
  world: 'Socialisation (Meeting the world)',
};

/** The training lessons, as topics. */
export const lessonTopics = [...skills, ...everydaySkills]
  .filter(({ id }) => id in CUES_BY_SKILL)
  .map(({ id, name, why, steps, snag, fix }) => {
    const title = TITLES[id] ?? name;
    return {
      title,
      cues: CUES_BY_SKILL[id],
      loose: HINTS_BY_SKILL[id],
      text: [
        `${title}. ${why}`,
        ...steps.map((step, index) => `${index + 1}. ${step}`),
        `A common snag: ${snag} ${fix}`,
      ].join('\n\n'),
    };
  });
