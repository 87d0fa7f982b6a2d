import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTheme } from 'react-native-paper';
import { SheetHost } from '@/components/sheets/SheetHost';
import { NAVIGATION_THEMES } from '@/constants/themes';
import { FeedbackProvider } from '@/contexts/FeedbackProvider';

const Stack = createNativeStackNavigator();

// Each screen draws its own header. None is a native modal, which would draw above the PIN lock.
const SCREEN_OPTIONS = { headerShown: false };

function renderScreenLayout({ children }) {
  return <SheetHost>{children}</SheetHost>;
}

/**
 * A navigation stack of `screens` (`{ [routeName]: Component }`) that starts at the first one.
 * `children` draw nothing, and can navigate whichever screen is open.
 */
export function ScreenStack({ screens, children }) {
  const { dark } = useTheme();
  return (
    <FeedbackProvider>
      <NavigationContainer
        theme={dark ? NAVIGATION_THEMES.dark : NAVIGATION_THEMES.light}
        documentTitle={{ enabled: false }}
      >
        <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={renderScreenLayout}>
          {Object.entries(screens).map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
        {children}
      </NavigationContainer>
    </FeedbackProvider>
  );
}
