import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { ListDetailScreen } from '../screens/ListDetail/ListDetailScreen';
import { ListsScreen } from '../screens/Lists/ListsScreen';
import type { ListsStackParamList } from './types';

const Stack = createNativeStackNavigator<ListsStackParamList>();

export function ListsNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Lists" component={ListsScreen} />
      <Stack.Screen name="ListDetail" component={ListDetailScreen} />
    </Stack.Navigator>
  );
}
