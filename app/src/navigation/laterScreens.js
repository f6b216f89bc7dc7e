// Everything that the first screen does not need. In the browser this is one further download,
// fetched right after launch so that every screen still opens once the connection drops.

export const laterScreens = {
  Ask: () => require('../screens/AskScreen').AskScreen,
  Background: () => require('./Background').Background,
  Breed: () => require('../screens/BreedScreen').BreedScreen,
  Compare: () => require('../screens/CompareScreen').CompareScreen,
  Dog: () => require('../screens/DogScreen').DogScreen,
  Horizon: () => require('../screens/HorizonScreen').HorizonScreen,
  Library: () => require('../screens/LibraryScreen').LibraryScreen,
  Missing: () => require('../components/common/MissingScreen').MissingScreen,
  Paywall: () => require('../screens/PaywallScreen').PaywallScreen,
  Profile: () => require('../screens/ProfileScreen').ProfileScreen,
  Restore: () => require('../screens/RestoreScreen').RestoreScreen,
  Settings: () => require('../screens/SettingsScreen').SettingsScreen,
  SignIn: () => require('../screens/SignInScreen').SignInScreen,
  Skill: () => require('../screens/SkillScreen').SkillScreen,
};
