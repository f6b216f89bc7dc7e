import { Platform } from 'react-native';

export const fontFiles = {
  'Jost-Regular': require('@expo-google-fonts/jost/400Regular/Jost_400Regular.ttf'),
  'Jost-SemiBold': require('@expo-google-fonts/jost/600SemiBold/Jost_600SemiBold.ttf'),
  'PlayfairDisplay-Bold': require('@expo-google-fonts/playfair-display/700Bold/PlayfairDisplay_700Bold.ttf'),
};

// The browser draws text before the files arrive, so it needs a family to start with.
const family = (name, generic) => Platform.select({ web: `${name}, ${generic}`, default: name });

export const fonts = {
  regular: family('Jost-Regular', 'sans-serif'),
  strong: family('Jost-SemiBold', 'sans-serif'),
  display: family('PlayfairDisplay-Bold', 'serif'),
};
