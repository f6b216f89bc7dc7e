import { useEffect } from 'react';
import { create } from 'zustand';

import { Button } from '../components/common/Button';
import { Trouble } from '../components/common/CrashGuard';
import { fetchLaterScreens } from './fetchLaterScreens';

const firstScreens = {
  Welcome: () => require('../screens/WelcomeScreen').WelcomeScreen,
  Matches: () => require('../screens/MatchesScreen').MatchesScreen,
  MyDogs: () => require('../screens/MyDogsScreen').MyDogsScreen,
};

const useScreens = create(() => ({ screens: firstScreens, hasFailed: false }));

function loadLaterScreens() {
  fetchLaterScreens().then(
    ({ laterScreens }) => useScreens.setState({ screens: { ...firstScreens, ...laterScreens } }),
    () => useScreens.setState({ hasFailed: true }),
  );
}

/** Fetches the other screens once the first has been drawn. */
export function useLaterScreens() {
  useEffect(() => {
    requestAnimationFrame(() => setTimeout(loadLaterScreens));
  }, []);
}

/** The screen's component, or undefined until it has arrived. */
export const useScreenComponent = (name) => useScreens(({ screens }) => screens[name])?.();

// React.lazy would hold its fallback for 300 ms, however soon the code arrives.
export function RouteScreen(props) {
  const Component = useScreenComponent(props.route.name);
  const hasFailed = useScreens((state) => state.hasFailed);
  useEffect(() => {
    if (!Component) loadLaterScreens();
  }, [Component]);

  if (Component) return <Component {...props} />;
  if (!hasFailed) return null;
  return (
    <Trouble
      title="You’re offline"
      message="The app has not finished loading. Connect once to finish."
    >
      <Button title="Try again" onPress={loadLaterScreens} />
    </Trouble>
  );
}
