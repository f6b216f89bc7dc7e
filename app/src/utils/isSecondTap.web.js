/** The browser counts the clicks. */
export const isSecondTap = ({ detail }) => detail === 2;
