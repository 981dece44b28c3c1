// The four tabs, and the detail screens as hidden tab routes.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer, useIsFocused } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import { BigCalcScreen } from './bigCalc/BigCalcScreen';
import { CalculatorScreen } from './calculator/CalculatorScreen';
import { ItemDetailScreen } from './items/ItemDetailScreen';
import { ItemsScreen } from './items/ItemsScreen';
import { QuoteEditorScreen } from './quotes/QuoteEditorScreen';
import { QuotesScreen } from './quotes/QuotesScreen';
import { PrivacyScreen } from './settings/PrivacyScreen';
import { SettingsScreen } from './settings/SettingsScreen';
import { VersionCentreScreen } from './settings/VersionCentreScreen';
import { StartupTasks } from './StartupTasks';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

// Hidden routes stay mounted. Unmounting a form keeps it from ever writing stale values back.
function WhileFocused({ children }) {
  return useIsFocused() ? children : null;
}

function renderFormLayout({ children }) {
  return <WhileFocused>{children}</WhileFocused>;
}

function renderTabBar(props) {
  return <TabBar {...props} />;
}

export function TabHost() {
  return (
    <NavigationContainer onStateChange={Keyboard.dismiss} documentTitle={{ enabled: false }}>
      <Tabs.Navigator
        backBehavior="fullHistory"
        screenOptions={{ headerShown: false }}
        tabBar={renderTabBar}
      >
        <Tabs.Screen name="Calculator" component={CalculatorScreen} />
        <Tabs.Screen name="Items" component={ItemsScreen} />
        <Tabs.Screen name="Quotes" component={QuotesScreen} />
        <Tabs.Screen name="BigCalc" component={BigCalcScreen} />
        <Tabs.Screen name="ItemDetail" component={ItemDetailScreen} layout={renderFormLayout} />
        <Tabs.Screen name="QuoteEditor" component={QuoteEditorScreen} layout={renderFormLayout} />
        <Tabs.Screen name="Settings" component={SettingsScreen} />
        <Tabs.Screen name="VersionCentre" component={VersionCentreScreen} />
        <Tabs.Screen name="Privacy" component={PrivacyScreen} />
      </Tabs.Navigator>
      <StartupTasks />
    </NavigationContainer>
  );
}
