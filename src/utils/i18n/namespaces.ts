import { aboutStrings } from './strings/about';
import { articleStrings } from './strings/article';
import { commonStrings } from './strings/common';
import { failuresStrings } from './strings/failures';
import { feedStrings } from './strings/feed';
import { filtersStrings } from './strings/filters';
import { followingStrings } from './strings/following';
import { interestsStrings } from './strings/interests';
import { journalsStrings } from './strings/journals';
import { libraryStrings } from './strings/library';
import { onboardingStrings } from './strings/onboarding';
import { picksStrings } from './strings/picks';
import { preferencesStrings } from './strings/preferences';
import { savedStrings } from './strings/saved';
import { searchStrings } from './strings/search';
import { settingsStrings } from './strings/settings';
import { summaryStrings } from './strings/summary';
import { welcomeStrings } from './strings/welcome';

export const namespaces = {
  about: aboutStrings,
  article: articleStrings,
  common: commonStrings,
  failures: failuresStrings,
  feed: feedStrings,
  filters: filtersStrings,
  following: followingStrings,
  interests: interestsStrings,
  journals: journalsStrings,
  library: libraryStrings,
  onboarding: onboardingStrings,
  picks: picksStrings,
  preferences: preferencesStrings,
  saved: savedStrings,
  search: searchStrings,
  settings: settingsStrings,
  summary: summaryStrings,
  welcome: welcomeStrings,
};
