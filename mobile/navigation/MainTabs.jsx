import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { TabBar } from '@/navigation/TabBar';
import { useNotificationPermission } from '@/notifications/useNotificationPermission';
import { useNotificationTapNavigation } from '@/notifications/useNotificationTaps';
import { CleaningScreen } from '@/screens/cleaning/CleaningScreen';
import { DiaryScreen } from '@/screens/diary/DiaryScreen';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { MoreScreen } from '@/screens/more/MoreScreen';
import { TemperaturesScreen } from '@/screens/temperatures/TemperaturesScreen';

const Tabs = createBottomTabNavigator();

function renderTabBar(props) {
  return <TabBar {...props} />;
}

export function MainTabs() {
  // The tabs mount after Setup and the first PIN, and stay mounted under every other screen.
  useNotificationPermission();
  useNotificationTapNavigation();

  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Temperatures" component={TemperaturesScreen} />
      <Tabs.Screen name="Cleaning" component={CleaningScreen} />
      <Tabs.Screen name="Diary" component={DiaryScreen} />
      <Tabs.Screen name="More" component={MoreScreen} />
    </Tabs.Navigator>
  );
}
