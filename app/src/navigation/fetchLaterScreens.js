/** On a phone they are in the bundle already. */
export const fetchLaterScreens = async () => require('./laterScreens');
