import {selectResumeChoice} from '../../redux/backup/selectors';
import {selectIsOnboarded} from '../../redux/profile/selectors';
import ResumePeopleScreen from '../backup/ResumePeopleScreen';
import {backupRoutes, restoreRoutes} from '../backup/routes';
import {booksRoutes} from '../books/routes';
import {mediaRoutes} from '../media/routes';
import {nearbyRoutes} from '../nearby/routes';
import PermissionsScreen from '../onboarding/PermissionsScreen';
import {onboardingRoutes} from '../onboarding/routes';
import {peopleRoutes} from '../people/routes';
import {settingsRoutes} from '../settings/routes';
import {timelineRoutes} from '../timeline/routes';
import TabNavigator from './TabNavigator';

// The first entry of each map is the bottom of the stack.
const ROUTES_BEFORE_ONBOARDING = {...onboardingRoutes, ...restoreRoutes};

const ROUTES_AFTER_ONBOARDING = {
  Tabs: TabNavigator,
  ...timelineRoutes,
  ...booksRoutes,
  ...peopleRoutes,
  ...mediaRoutes,
  ...nearbyRoutes,
  ...settingsRoutes,
  ...backupRoutes,
};

// A restore ends with these steps. They follow stored state, so a killed app returns to them.
const ROUTES_FOR_NEW_PHONE = {PermissionsAfterRestore: PermissionsScreen};
const ROUTES_FOR_RESUME_CHOICE = {ResumePeople: ResumePeopleScreen};

export const selectRoutes = state => {
  if (selectResumeChoice(state)) {
    return selectIsOnboarded(state) ? ROUTES_FOR_RESUME_CHOICE : ROUTES_FOR_NEW_PHONE;
  }
  return selectIsOnboarded(state) ? ROUTES_AFTER_ONBOARDING : ROUTES_BEFORE_ONBOARDING;
};
