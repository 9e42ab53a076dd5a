import type { LinkingOptions } from '@react-navigation/native';
import type { StackParams } from '../../types/navigation';

export const linking: LinkingOptions<StackParams> = {
  prefixes: ['neurodigest://'],
  config: {
    // Puts the tabs under a deep link, so that Back leads somewhere.
    initialRouteName: 'Tabs',
    screens: {
      Welcome: 'welcome',
      Onboarding: 'onboarding',
      Tabs: { screens: { Feed: 'feed', Search: 'search', Saved: 'saved', Settings: 'settings' } },
      Article: 'article/:id',
      Preferences: 'settings/preferences',
      Journals: 'settings/journals',
      About: 'settings/about',
    },
  },
};
