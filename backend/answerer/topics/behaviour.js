import { PEE, POO } from '../../../domain/ask/data/synonyms.js';

const AFRAID = `scared|afraid|frightened|terrified|fear|fearful|nervous|anxious|anxiety|panic|
  hate|freak|petrified|stress|spooked|shake|tremble|hide`;
const LEAVING = `alone|i_leave|we_leave|left|i_go_out|we_go_out|pop_out|nip_out|we_are_gone|
  when_out|i_go_to|leave_his|i_am_out|i_am_gone|i_am_away|we_are_out|at_work|on_his_own|
  by_himself|go_to_work|leave_the|not_home`;

/** Topics on behaviour. The ladder's own lessons are in lessons.js. */
export const behaviourTopics = [
  {
    title: 'Training',
    cues: `stubborn|disobedient|obedience|clicker|trainer|behaviourist|behaviorist|puppy_class,
      not listen|obey,
      start|begin|how_long|how_often|tips|too_old|too_late .. train|training|session,
      not .. motivated|interested_in_treats, old_dog .. trick|learn,
      teach .. paw|shake|roll_over|spin|fetch|trick|high_five`,
    loose: 'train|teach|trick|learn|behave|naughty|ignore',
    text: 'Dogs of any age repeat what pays. Train for three to five minutes, once or twice a day, somewhere quiet. Guide the move with a treat, say “yes” the instant it happens, reward, and only then add the word. If your dog fails twice, make it easier or pay better. For more help, choose a qualified, reward-based trainer.',
  },
  {
    title: 'Punishment',
    cues: `punish|smack|spank|scold|discipline|alpha|dominance|dominant|pack_leader|tell_his_off|
        telling_his_off,
      shock|prong|choke|e|bark|citronella collar|chain, rub .. nose, shout|yell at_his|at_my_dog,
      hit his|my_dog, spray bottle`,
    text: 'Don’t punish, and don’t use shock, prong or choke collars. They add fear and can lead to biting, without teaching what you do want. Prevent the mistake with a gate or a leash, and reward the behaviour that you would like instead.',
    weight: 1.2,
  },
  {
    title: 'Barking',
    cues: `bark|yap|yappy|noisy|howl|woof|doorbell|postman|mailman|shut_up, bark at,
      neighbour|neighbor .. complain,
      bark .. door|doorbell|postman|mailman|window|everything|neighbour|neighbor|night|garden|
        yard|delivery`,
    text: 'Work out what the barking is for: alarm, boredom, attention or worry. Remove the trigger where you can, for example with film on a window, and reward your dog for quiet the moment they notice it. Give more sniffing and chewing to do. Shouting sounds like joining in, and anti-bark collars add fear.',
  },
  {
    title: 'Distress when left',
    cues: `separation|seperation|clingy|velcro,
      bark|howl|cry|whine|destroy|chew|wreck|trash|scratch|noise|${AFRAID}|distress|upset|mental|
        crazy|nuts & ${LEAVING},
      follow me|us .. everywhere|around|room|toilet|bathroom, teach|train|used_to .. alone|left`,
    text: 'Barking, howling or wrecking things when left alone is usually distress, not naughtiness. Film your dog to see when it starts. Practise absences shorter than that, from a few seconds, with a food toy, and build up slowly. Arrange company meanwhile, and never scold afterwards. For real separation anxiety, ask your vet for a behaviourist.',
    weight: 1.3,
  },
  {
    title: 'Chewing',
    cues: `destructive|gnaw|shred,
      chew|destroy|eat|wreck|rip|ruin|bite .. furniture|shoe|sofa|couch|skirting|baseboard|table|
        chair|cushion|pillow|slipper|carpet|rug|wall|remote|everything|bed|stuff|things|cable`,
    loose: 'chew|destroy',
    text: 'Chewing is a need, so give it somewhere to go. Put shoes and cables out of reach, offer a few safe chews in rotation, and swap calmly when your dog picks the wrong thing. More walking and food puzzles help a bored chewer.',
    puppy:
      'It peaks with teething, until about seven months. A chilled rubber toy soothes the gums.',
  },
  {
    title: 'Digging and escaping',
    cues: 'dig|dug|escape, hole .. garden|yard|lawn, jump|climb|under|over .. fence',
    text: 'Dogs dig and escape out of boredom, to cool off or to follow a scent. Give your dog a digging patch with buried toys, add exercise and shade, and stay with them in the yard until fences are secure at the top and the base.',
  },
  {
    title: 'Growling and biting',
    cues: `aggressive|aggression|growl|snap|snarl|vicious|bare_his_teeth|show_his_teeth,
      bit|bitten someone|my|a_child|a_person|the, dog|he bit|bitten me`,
    loose: 'bite',
    text: 'A growl or a snap means “I need space”. Stop, move away, and never punish it, or your dog may bite without warning next time. Avoid the trigger and keep children apart. Book a vet check, since pain is a common cause, and ask for a qualified behaviourist. A person whose skin is broken should wash the bite and see a doctor.',
  },
  {
    title: 'Guarding',
    cues: `guard|possessive|protective, steal|share .. toys,
      growl|snap|aggressive|snarl|get_funny|go_near|grumpy|stiffen|take_away & bowl|food|bone|toy|
        chew|eating|treat`,
    text: 'A dog who guards food or toys is afraid of losing them. Let your dog eat in peace, and never take things by force: swap for something better. Walk past at a distance and toss a treat, so that your approach is good news. Keep children away, and get a behaviourist’s help if there has been a snap.',
    weight: 1.2,
  },
  {
    title: 'Reacting to dogs and people',
    cues: `reactive|reactivity|lunge,
      bark|growl|aggressive|snap|mad|crazy|nuts|mental|${AFRAID} .. other_dog|another_dog|dogs_on|
        see_a_dog|every_dog,
      not like .. other_dog`,
    text: 'Barking and lunging at other dogs or people usually comes from fear or frustration. Keep far enough away that your dog can still eat, and give a treat each time they notice one. Close the gap over weeks, turn away before it boils over, and don’t jerk the leash. A reward-based behaviourist speeds this up.',
    weight: 1.2,
  },
  {
    title: 'Chasing',
    cues: `prey_drive|herding,
      chase .. squirrel|bike|car|jogger|runner|bird|rabbit|sheep|deer|cyclist|livestock`,
    loose: 'chase|squirrel|sheep|livestock|jogger',
    text: 'Chasing is its own reward, so prevent it with a leash or a long line near roads, wildlife and livestock. From a distance, reward your dog for looking back at you, and give the urge an outlet with tug and fetch.',
  },
  {
    title: 'Fireworks and noises',
    cues: `firework|thunder|thunderstorm|storm|bonfire|july|new_years|gunshot,
      ${AFRAID} .. noise|bang|vacuum|hoover|sound|traffic`,
    text: 'Before fireworks or a storm, walk early, close the curtains, play music and make a den. Let your dog hide or come to you: comfort does not reward fear. Between times, play recordings of the noise very quietly with treats. If they panic, ask your vet well ahead.',
    weight: 1.2,
  },
  {
    title: 'Fear and anxiety',
    cues: `timid|shy|skittish|cower|anxious|anxiety|nervous|fearful|scared|afraid|frightened|
        terrified|confidence,
      ${AFRAID} .. stranger|men|people|visitor|everything,
      not like|trust .. boyfriend|girlfriend|husband|partner|men|stranger|people|visitor`,
    loose: 'stress|hide',
    text: 'Let a frightened dog choose the distance, and never force a meeting. Pair a mild version of the scary thing with treats, and stop if your dog won’t eat. A steady routine and a safe hiding place help. Fear that is new or growing deserves a vet check.',
  },
  {
    title: 'Fear of the vet',
    cues: `${AFRAID} of|at|the|going_to .. vet|vets|groomer, hate|dread vet|vets|groomer,
      muzzle train, wear|need|use muzzle`,
    text: 'Ask for short visits where nothing happens but treats, wait outside until your turn, and practise gentle handling at home. A basket muzzle, introduced slowly with food inside it, keeps everyone calm. Tell the vet beforehand, as they can make it easier.',
    weight: 1.5,
  },
  {
    title: 'Crate training',
    cues: 'crate|cage|playpen, crate train',
    text: 'Make the crate a bedroom, never a punishment. Feed meals in it with the door open, then close the door for seconds and build up. It should be big enough to stand, turn and stretch out in. Go back a step if your dog cries, and keep daytime spells to three or four hours at most, less for a puppy.',
  },
  {
    title: 'Nights',
    cues: `cry|whine|wake|woke|howl|restless|up|whimper|scream .. night|am|bedtime|early,
      sleep .. through|night|my_bed|our_bed|bedroom|downstairs|with_me|with_us, where .. sleep,
      not sleep|settle, first_night`,
    text: 'Keep bedtime the same, with a last toilet trip and a quiet, warm bed. Sleeping near you is fine, and settles most dogs. Keep night trips dull and brief. An adult who starts waking or pacing at night should see a vet.',
    puppy:
      'A puppy who cries at night is lonely or needs the toilet. Start with the bed beside yours, and move it a little each week.',
  },
  {
    title: 'Sleep',
    cues: `how_much|how_many|how_long .. sleep|nap, sleep .. lot|much|all_day|all_the_time|hours,
      dream, twitch|whimper|run|bark|kick .. sleep|asleep`,
    loose: 'sleep|nap|asleep|slept|snooze',
    text: 'Adult dogs sleep twelve to fourteen hours a day, and puppies and seniors up to eighteen or twenty. Twitching and small noises in sleep are dreaming. Ask your vet if your dog suddenly sleeps much more, or loses interest in food or walks.',
  },
  {
    title: 'Boredom and energy',
    cues: `bored|boredom|hyper|hyperactive|zoomies|enrichment|stimulation|stimulate|entertain|
        occupied|puzzle|overexcited|excitable|kong,
      tire|wear his|out, keep .. busy,
      go|goes|get mental|mad|crazy|wild|nuts|bonkers|berserk & evening|night|house|round|around,
      witching, tug_of_war, calm down, much|lot|loads|endless energy,
      indoor|rainy|brain|good|fun game|activity, what|which|best|good|safe .. toy`,
    loose: 'toy|play|game|energy|excited|crazy|calm|fetch',
    text: 'Sniffing, chewing and thinking tire a dog more than running does. Scatter meals, stuff a rubber food toy, hide treats to find, play tug and train for five minutes. Choose toys too big to swallow. Short bursts of zoomies are normal. Reward your dog for lying calmly, too.',
    puppy: 'A wild puppy is often overtired, and needs a nap.',
  },
  {
    title: 'Adolescence',
    cues: `adolescent|adolescence|teenage|teenager|regress|regression,
      forgot|forgotten .. training|everything`,
    text: 'From about six to eighteen months, dogs get bolder and seem to forget their training. It passes. Go back to easier steps, pay well, and use a long line until recall returns.',
  },
  {
    title: 'Begging and stealing',
    cues: `beg|counter_surf|thief,
      steal|stealing|pinch|nick|raid .. food|counter|table|worktop|bin|trash|sock|things|stuff,
      jump|get|go|been .. counter|worktop|table|bin|trash|garbage`,
    text: 'Begging and stealing last as long as they sometimes work. Clear the counters, shut the bin away and feed nothing from the table. At mealtimes, give your dog a food toy on a mat, and reward them for staying there. Swap for stolen things instead of chasing.',
  },
  {
    title: 'Furniture',
    cues: 'off|allowed_on|let_his_on|get_on|jump_on sofa|couch|furniture|bed',
    text: 'Whether dogs go on the furniture is your choice, as long as everyone keeps the same rule. Put a comfortable bed nearby and reward your dog for using it. Teach “off” by tossing a treat to the floor, never by pulling.',
  },
  {
    title: 'Humping and marking',
    cues: `hump|mount|marking, mark .. territory|house|furniture|indoors|inside,
      ${PEE} .. excited|excitement|greet|submissive|people|visitor|guest|furniture`,
    text: 'Humping, marking and excited puddles come from excitement, stress or hormones, not from dominance. Keep greetings low-key, interrupt calmly and offer something else to do. Clean marks with an enzyme cleaner. Ask your vet if it starts suddenly, and whether neutering would help.',
  },
  {
    title: 'Eating grass or poo',
    cues: `eat|ate|eaten|munch|chew .. grass|dirt|soil|mud|leaves, eat|ate|eaten ${POO}|droppings,
      eat|ate|eaten own|cat|fox|rabbit|horse|sheep|other|dog|dogs|goose ${POO}|droppings|litter,
      coprophagia, roll in`,
    text: 'Eating grass, eating poo and rolling in smelly things are common dog habits, and seldom mean illness. Pick up promptly, teach “leave it”, keep worming up to date and avoid sprayed lawns. Ask your vet if it is new or frantic, or comes with vomiting or weight loss.',
    weight: 1.2,
  },
  {
    title: 'Refusing to walk',
    cues: `not|refuse|hate .. move_on_walks|want_to_walk|go_for_a_walk|go_on_walks|go_outside|
        go_out,
      not|refuse walk,
      sit|lie|lay|stop|freeze|plant .. on_walks|middle_of|mid_walk|halfway|not_budge`,
    text: 'A dog who stops on walks may be sore, hot, tired or worried. Don’t drag. Check the paws and the harness, try a quieter route, and reward every few steps. If it is new, have your vet look for pain.',
  },
  {
    title: 'Body language',
    cues: `body_language|wag|yawn|whine|whimper|stare|sigh, lick me|my|people|us|face,
      chase .. tail, tilt .. head, know|tell .. happy|love,
      is he|dog happy|sad|depressed|jealous|lonely`,
    text: 'A happy dog is loose and wiggly. Yawning, lip licking, turning away or a tucked tail mean unease, and a stiff body with a hard stare means “back off”. Licking, staring and whining usually ask for something. If a habit is new or constant, or your dog seems low, ask your vet to rule out pain.',
    weight: 0.9,
  },
];
