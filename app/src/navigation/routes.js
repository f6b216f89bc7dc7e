import {
  mdiBookOpenPageVariantOutline,
  mdiChatQuestionOutline,
  mdiCogOutline,
  mdiHeartOutline,
  mdiPaw,
} from '@mdi/js';
import { CommonActions } from '@react-navigation/native';

export const TABS = [
  { name: 'Matches', title: 'Matches', path: 'matches', icon: mdiHeartOutline },
  { name: 'Library', title: 'Library', path: 'library', icon: mdiBookOpenPageVariantOutline },
  { name: 'MyDogs', title: 'My Dogs', path: 'dogs', icon: mdiPaw },
  { name: 'Ask', title: 'Ask', path: 'ask', icon: mdiChatQuestionOutline },
  { name: 'Settings', title: 'Settings', path: 'settings', icon: mdiCogOutline },
];

/** Screens above the tabs. `alone` hides the tab bar. */
export const PAGES = [
  { name: 'Welcome', title: 'Welcome', path: 'welcome', alone: true },
  { name: 'Profile', title: 'Your week', path: 'profile/:step?', alone: true, animation: 'none' },
  { name: 'Breed', title: 'Breed', path: 'breeds/:breedId' },
  { name: 'Horizon', title: 'Horizon', path: 'breeds/:breedId/horizon' },
  { name: 'Compare', title: 'Compare', path: 'compare' },
  { name: 'Dog', title: 'Your dog', path: 'dogs/:dogId/:section?' },
  { name: 'Skill', title: 'Skill', path: 'dogs/:dogId/skills/:skillId' },
  { name: 'Paywall', title: 'Subscription', path: 'upgrade', alone: true },
  { name: 'SignIn', title: 'Sign in', path: 'sign-in', alone: true },
  { name: 'Restore', title: 'Restore a backup', path: 'restore', alone: true },
  { name: 'Missing', title: 'Not found', path: '*' },
];

const pathsOf = (routes) => Object.fromEntries(routes.map(({ name, path }) => [name, path]));

export const linking = {
  prefixes: ['dogbreedmatching://'],
  config: {
    // Whatever a link opens, the tabs lie beneath it, so Back always leads somewhere.
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: pathsOf(TABS) }, ...pathsOf(PAGES) },
  },
};

/** Shows a tab with nothing left to go back to, as after the welcome. */
export const startOverAt = (navigation, tab) =>
  navigation.dispatch((state) =>
    // Keeping the stack's key makes the browser unwind its history too.
    CommonActions.reset({
      ...state,
      index: 0,
      routes: [{ name: 'Tabs', params: { screen: tab } }],
    }),
  );
