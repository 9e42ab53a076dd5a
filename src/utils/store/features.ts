import { articlesFeature } from './articles/articlesSlice';
import { catalogFeature } from './catalog/catalogSlice';
import { connectionFeature } from './connection/connectionSlice';
import { feedFeature } from './feed/feature';
import { libraryFeature } from './library/librarySlice';
import { notificationsFeature } from './notifications/notificationsSlice';
import { onboardingFeature } from './onboarding/onboardingSlice';
import { preferencesFeature } from './preferences/syncPreferences';
import { readsFeature } from './reads/readsSlice';
import { savedFeature } from './saved/savedThunks';
import { searchFeature } from './search/searchSlice';
import { sessionFeature } from './session/sessionSlice';

/** These outlast a sign-out. */
export const deviceFeatures = {
  connection: connectionFeature,
  session: sessionFeature,
  notifications: notificationsFeature,
};

/** These belong to one reader, and are emptied when that reader leaves. */
export const readerFeatures = {
  catalog: catalogFeature,
  preferences: preferencesFeature,
  onboarding: onboardingFeature,
  articles: articlesFeature,
  feed: feedFeature,
  reads: readsFeature,
  saved: savedFeature,
  search: searchFeature,
  library: libraryFeature,
};
