import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon.js';
import { useWording } from '../hooks/useWording.js';
import { InvoicesScreen } from '../screens/invoices/InvoicesScreen.js';
import { ListsScreen } from '../screens/lists/ListsScreen.js';
import { ScanScreen } from '../screens/scan/ScanScreen.js';
import { ShopSettingsScreen } from '../screens/settings/ShopSettingsScreen.js';
import { palette } from '../styles/tokens.js';

const Tabs = createBottomTabNavigator();
const BAR_HEIGHT = 60;

const TABS = [
  { name: 'Lists', title: 'tabs.lists', icon: 'pricetags', screen: () => ListsScreen },
  { name: 'Invoices', title: 'tabs.invoices', icon: 'receipt', screen: () => InvoicesScreen },
  { name: 'Scan', title: 'tabs.scan', icon: 'barcode', screen: () => ScanScreen },
  { name: 'Settings', title: 'tabs.settings', icon: 'settings', screen: () => ShopSettingsScreen },
];

export function ShopTabs() {
  const { t } = useWording();
  const { bottom } = useSafeAreaInsets();
  const { fontFamily, fontSize, lineHeight } = useTheme().typeface.variants.tag;
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: palette.blue,
        tabBarInactiveTintColor: palette.muted,
        tabBarLabelStyle: { fontFamily, fontSize, lineHeight, fontWeight: 'normal' },
        tabBarStyle: { height: BAR_HEIGHT + bottom, borderColor: palette.border },
      }}
    >
      {TABS.map(({ name, title, icon, screen }) => (
        <Tabs.Screen
          key={name}
          name={name}
          getComponent={screen}
          options={{
            title: t(title),
            tabBarAccessibilityLabel: t(title),
            tabBarIcon: ({ focused, color }) => (
              <Icon name={focused ? icon : `${icon}-outline`} size={24} color={color} />
            ),
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}
