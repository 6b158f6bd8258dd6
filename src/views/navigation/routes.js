import {backupRoutes} from '../backup/routes';
import {booksRoutes} from '../books/routes';
import {mediaRoutes} from '../media/routes';
import {memoriesRoutes} from '../memories/routes';
import {nearbyRoutes} from '../nearby/routes';
import PermissionsScreen from '../onboarding/PermissionsScreen';
import {onboardingRoutes} from '../onboarding/routes';
import {peopleRoutes} from '../people/routes';
import {privacyRoutes} from '../privacy/routes';
import {timelineRoutes} from '../timeline/routes';
import TabNavigator from './TabNavigator';

// The first entry of each map is the bottom of the stack. The backup routes are in both, because a
// restore on a fresh install completes onboarding while its screen is open.
export const ROUTES_BEFORE_ONBOARDING = {...onboardingRoutes, ...backupRoutes};

export const ROUTES_AFTER_ONBOARDING = {
  Tabs: TabNavigator,
  ...timelineRoutes,
  ...memoriesRoutes,
  ...booksRoutes,
  ...peopleRoutes,
  ...mediaRoutes,
  ...nearbyRoutes,
  ...privacyRoutes,
  ...backupRoutes,
  PermissionsAfterRestore: PermissionsScreen,
};
