import { countGraphemes } from 'unicode-segmenter/grapheme';

/** Characters as a reader counts them: an emoji is one. Phones lack `Intl.Segmenter`. */
export const countCharacters = (text) => countGraphemes(text);
