/** "1 day", "3 days". Pass `plural` where adding an s is wrong. */
export const countOf = (count, singular, plural = `${singular}s`) =>
  `${count} ${count === 1 ? singular : plural}`;

/** "a", "a and b", "a, b and c". */
export const joinWords = (words, conjunction = 'and') =>
  words.length < 2
    ? words.join('')
    : `${words.slice(0, -1).join(', ')} ${conjunction} ${words[words.length - 1]}`;

/** `text` with its first letter in upper case. */
export const capitalize = (text) => text.charAt(0).toUpperCase() + text.slice(1);
