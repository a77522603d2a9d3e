import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type MailPurpose = 'sign_up' | 'sign_in' | 'password_reset';

type WebPageParams = { page: 'privacy' | 'review-rules' };

export type SignInStackParamList = {
  SignIn: undefined;
  RequestMail: { purpose: Exclude<MailPurpose, 'sign_in'>; email: string };
  CheckMail: { purpose: MailPurpose; email: string };
  WebPage: WebPageParams;
};

export type ListsStackParamList = {
  Lists: undefined;
  ListDetail: { listId: string };
};

export type TabParamList = {
  MapTab: undefined;
  ListsTab: NavigatorScreenParams<ListsStackParamList> | undefined;
  SettingsTab: undefined;
};

export type MainStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Search: undefined;
  PlaceDetail: { placeId: string };
  PlaceReviews: { placeId: string };
  ReviewForm: { placeId: string };
  PhotoViewer: { placeId: string; initialIndex: number };
  NavigationAppPicker: { placeId: string };
  SaveToList: { placeId: string };
  AlongTheWay: { listId: string };
  DisplayName: undefined;
  ChangePassword: undefined;
  Privacy: undefined;
  DeleteAccount: undefined;
  BlockedAuthors: undefined;
  About: undefined;
  Licences: undefined;
  WebPage: WebPageParams;
};

export type SignInScreenProps<Name extends keyof SignInStackParamList> = NativeStackScreenProps<
  SignInStackParamList,
  Name
>;

export type MainScreenProps<Name extends keyof MainStackParamList> = NativeStackScreenProps<
  MainStackParamList,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's extension point.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging.
    interface RootParamList extends MainStackParamList {}
  }
}
