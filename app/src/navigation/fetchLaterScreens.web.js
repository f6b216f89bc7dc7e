export const fetchLaterScreens = () => import('./laterScreens');
