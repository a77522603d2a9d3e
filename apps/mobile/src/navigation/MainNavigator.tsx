import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AlongTheWayScreen } from '../screens/AlongTheWay/AlongTheWayScreen';
import { BlockedAuthorsScreen } from '../screens/BlockedAuthors/BlockedAuthorsScreen';
import { NavigationAppPickerScreen } from '../screens/NavigationAppPicker/NavigationAppPickerScreen';
import { PhotoViewerScreen } from '../screens/PhotoViewer/PhotoViewerScreen';
import { PlaceDetailScreen } from '../screens/PlaceDetail/PlaceDetailScreen';
import { PlaceReviewsScreen } from '../screens/PlaceReviews/PlaceReviewsScreen';
import { ReviewFormScreen } from '../screens/ReviewForm/ReviewFormScreen';
import { SaveToListScreen } from '../screens/SaveToList/SaveToListScreen';
import { SearchScreen } from '../screens/Search/SearchScreen';
import { AboutScreen } from '../screens/Settings/AboutScreen';
import { ChangePasswordScreen } from '../screens/Settings/ChangePasswordScreen';
import { DeleteAccountScreen } from '../screens/Settings/DeleteAccountScreen';
import { DisplayNameScreen } from '../screens/Settings/DisplayNameScreen';
import { LicencesScreen } from '../screens/Settings/LicencesScreen';
import { PrivacyScreen } from '../screens/Settings/PrivacyScreen';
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
      <Stack.Screen name="SaveToList" component={SaveToListScreen} options={SHEET_OPTIONS} />
      <Stack.Screen name="AlongTheWay" component={AlongTheWayScreen} />
      <Stack.Screen name="BlockedAuthors" component={BlockedAuthorsScreen} />
      <Stack.Screen name="DisplayName" component={DisplayNameScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="Licences" component={LicencesScreen} />
      <Stack.Screen name="WebPage" component={WebPageScreen} />
    </Stack.Navigator>
  );
}
