import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { CheckMailScreen } from '../screens/SignIn/CheckMailScreen';
import { RequestMailScreen } from '../screens/SignIn/RequestMailScreen';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { WebPageScreen } from '../screens/WebPage/WebPageScreen';
import type { SignInStackParamList } from './types';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createNativeStackNavigator<SignInStackParamList>();

export function SignInNavigator(): ReactElement {
  return (
    <NavigationContainer theme={useNavigationTheme()}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="RequestMail" component={RequestMailScreen} />
        <Stack.Screen name="CheckMail" component={CheckMailScreen} />
        <Stack.Screen name="WebPage" component={WebPageScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
