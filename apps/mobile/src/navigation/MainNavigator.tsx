import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { WebPageScreen } from '../screens/WebPage/WebPageScreen';
import { TabNavigator } from './TabNavigator';
import type { MainStackParamList } from './types';

const Stack = createNativeStackNavigator<MainStackParamList>();

// Sheets and toasts are drawn beside the navigator, and an iOS `modal` presentation would cover
// them. A contained modal does not.
const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'containedTransparentModal',
  animation: 'fade',
  animationDuration: 150,
  contentStyle: { backgroundColor: 'transparent' },
};

export function MainNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="WebPage" component={WebPageScreen} />
    </Stack.Navigator>
  );
}
