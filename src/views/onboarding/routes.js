import HowItWorksScreen from './HowItWorksScreen';
import NameScreen from './NameScreen';
import PermissionsScreen from './PermissionsScreen';
import WelcomeScreen from './WelcomeScreen';

export const onboardingRoutes = {
  Welcome: WelcomeScreen,
  HowItWorks: HowItWorksScreen,
  Name: NameScreen,
  Permissions: PermissionsScreen,
};
