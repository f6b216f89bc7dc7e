import { inflect, wordSet } from './words.js';

/** Everyday words one slip away from a cue's word, which the speller must leave alone. */
export const ORDINARY_WORDS = [
  ...wordSet(`adapt ambient angel anger aspire assist babble backward badge bale bandana barley batter
  battle beach bedside bleed belong blockade boat boost bought braid breathe bride bright bugger canal
  cart cease cellar check chop chunk clamp clock close cloud cocky coke compose cramp crisp current
  daughter debate delivery deterrent diary diner drier drive drone eastern eater exit extensive
  fellow fertilize fire firefighter forth freezer garage grammar grave greasy handler hardy health
  heath hernia hoard hover inspect latter laughter lean letter linger liter maintain make manager
  mange matter meditation mention metal method mistaken monster mouth multiply muster neater nerve
  niece officer outgoing overdo overdone overeat overhead overhear paddle patrol peel petty picket
  pile plan pocket poll power predict property protest puddle pulse rally reckon remove resent
  retire retrieve reuse reverse sack salon satin scale scar scarf scatter scold score secure sell send
  setter shell simple sip size skater sleep sleeper sleepier slice slippery sneaker speed spell spinal
  spout spread squat staff stain stale state steak sticker store strange stranger strike string strong
  stronger stub stuffy stupid suck supper sweeter teat terror thirty thorough though threat tingle
  trail tread trial trifle trough try tunnel unwilling vaginal violet visa voice warmer whisk widow
  wire write zip`),
].flatMap(inflect);
