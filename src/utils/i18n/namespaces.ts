import { aboutStrings } from './strings/about';
import { articleStrings } from './strings/article';
import { commonStrings } from './strings/common';
import { failuresStrings } from './strings/failures';
import { feedStrings } from './strings/feed';
import { filtersStrings } from './strings/filters';
import { followingStrings } from './strings/following';
import { journalsStrings } from './strings/journals';
import { onboardingStrings } from './strings/onboarding';
import { preferencesStrings } from './strings/preferences';
import { savedStrings } from './strings/saved';
import { searchStrings } from './strings/search';
import { settingsStrings } from './strings/settings';
import { welcomeStrings } from './strings/welcome';

export const namespaces = {
  common: commonStrings,
  failures: failuresStrings,
  welcome: welcomeStrings,
  settings: settingsStrings,
  about: aboutStrings,
  filters: filtersStrings,
  following: followingStrings,
  onboarding: onboardingStrings,
  preferences: preferencesStrings,
  journals: journalsStrings,
  feed: feedStrings,
  article: articleStrings,
  saved: savedStrings,
  search: searchStrings,
};
