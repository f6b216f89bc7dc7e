import { ATE, POO } from './synonyms.js';

// Cues that change how a sign is read.

/** Sayings that only sound like an emergency. Their words are ignored. */
export const HARMLESS = `
  chocolate|choc lab|labrador|labradoodle|cockapoo|cocker|spaniel|poodle|coloured|colored|brown|coat|dachshund|doodle|cavapoo|puppy,
  dog chocolate, ${ATE} dinner|breakfast|food|kibble|meal|supper|tea|lunch|treat|grass|${POO}|fine|well|normally|nothing|anything|since|today|fly|too_fast,
  ${ATE}|took|had|gave|given his_pill|his_tablet|his_med|his_medicine|his_medication|his_wormer,
  i_ate|we_ate|i_drank|we_drank|i_am_eating|i_was_eating|i_am_drinking|i_was_drinking|i_have_eaten,
  eat|eats|eating dinner|breakfast|food|kibble|meal, coffee table|shop, beer garden, vacuum cleaner,
  choke chain|collar, choke himself, pull .. choke, pass_out|collapsed|collapses on|in|onto sofa|couch|bed|lap, crate|pen|tent collapsed,
  cannot stand it|that|being|other|the|when|his|my|cats|dogs|rain|baths|men|people|how, not stand still|for,
  cannot|barely|hardly walk his|my|the|them|dog|past|on_a|on_the_lead|on_the_leash|nicely|far, i|we cannot|barely|hardly walk|move|stand|breathe|wake,
  not wake me|us|the_baby|up_early|up_at|up_to|until, not get_up on|onto|the|stairs|early|until|till|in_the_morning,
  not_moving on_walks|on_the_lead|on_the_leash|house|until, floppy ear, ear floppy, bad|smelly|stinky|fishy breath, breath smell|stink,
  breathe|breathing in|on face|me, breath is_bad|is_really_bad|is_so_bad, blood test|work|sample|result|donor, bloody dog|hell|thing|nightmare|annoying|cat|puppy|barking,
  drag|dragging bum|butt|bottom, hissy_fit, fit of, dying to|for, fitting in|into|a|the, fall over himself, i|we|me fell|fall|fallen,
  blue|white|grey|gray collar|coat|fur|hair|patch|muzzle|staffy|teeth|spot|toy|ball, yellow teeth|lab|labrador, teeth yellow|white,
  got|been|was hit with .. bill|fee, blood on .. toy|chew, bone broth, hard time .. alone|crate|training, train .. hit, me bleed, my hand|finger|arm|ankle bleed,
  draw|drew|drawn blood, hot dog|spot, i_am|bit|so confused|panicking, hair|fur|teeth|tooth fall out, grey|gray|white|black|dark|blue spot|patch|mark|pigment, try|attempt .. not_to,
  breathing problem|issue|difficulty & breed|pug|bulldog|frenchie|flat & do|are|which|what, heart attack .. me|us, give me|us .. heart_attack, fell|fall asleep, dropped lead|leash|treat|food|weight, lily_s_kitchen|lilys_kitchen, plant based,
  ate|eaten dental|bully stick|bone|chew`;

/** Ways of asking about an illness in general. */
export const IN_GENERAL = `
  what|which|know|early|warning .. sign|symptom, prevent|avoid|protect|prone|risk|likely|common|hazard|cover|insurance,
  how .. know|tell|spot|recognise|recognize, what is|are|cause, do|does|are|which .. have .. problem|issue, can|do dog|puppy|he|they get|have, look_like, learn|explain,
  in_case, if .. ever, stop|keep .. from|getting, can .. cause, worry about`;

/** Words that make what follows them a supposition. */
export const SUPPOSING = 'how .. know|tell|spot if|when|whether, in_case, if .. ever';

/** Words that put an event well in the past, when they follow it. */
export const LONG_AGO = `last year|month|summer|winter|spring|autumn, year|month ago|back,
  as_a_puppy, when he was_a_puppy|was_young|was_little|was_younger, in_the_past`;

/** Words that bring it back to the present. */
export const RIGHT_NOW = `now|today|tonight|again|still|since|another|this_morning|this_evening|
  this_afternoon|last_night|yesterday|urgent|emergency|showing, i think`;
