import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { BlockedAuthorsScreen } from '../screens/BlockedAuthors/BlockedAuthorsScreen';
import { NavigationAppPickerScreen } from '../screens/NavigationAppPicker/NavigationAppPickerScreen';
import { PhotoViewerScreen } from '../screens/PhotoViewer/PhotoViewerScreen';
import { PlaceDetailScreen } from '../screens/PlaceDetail/PlaceDetailScreen';
import { PlaceReviewsScreen } from '../screens/PlaceReviews/PlaceReviewsScreen';
import { ReviewFormScreen } from '../screens/ReviewForm/ReviewFormScreen';
import { SearchScreen } from '../screens/Search/SearchScreen';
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
      <Stack.Screen name="Search" component={SearchScreen} options={{ animation: 'fade' }} />
      <Stack.Screen name="PlaceDetail" component={PlaceDetailScreen} />
      <Stack.Screen name="PlaceReviews" component={PlaceReviewsScreen} />
      <Stack.Screen name="ReviewForm" component={ReviewFormScreen} />
      <Stack.Screen
        name="PhotoViewer"
        component={PhotoViewerScreen}
        options={{ animation: 'fade', gestureEnabled: false }}
      />
      <Stack.Screen
        name="NavigationAppPicker"
        component={NavigationAppPickerScreen}
        options={SHEET_OPTIONS}
      />
      <Stack.Screen name="BlockedAuthors" component={BlockedAuthorsScreen} />
      <Stack.Screen name="WebPage" component={WebPageScreen} />
    </Stack.Navigator>
  );
}
