import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Feed: undefined;
  Search: undefined;
  Saved: undefined;
  Settings: undefined;
};

export type StackParams = {
  Welcome: undefined;
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Article: { id: string };
  Picks: undefined;
  Preferences: { view?: 'hidden' } | undefined;
  Journals: undefined;
  Password: undefined;
  About: undefined;
};

export type StackProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation's way to type `useNavigation`
    interface RootParamList extends StackParams {}
  }
}
