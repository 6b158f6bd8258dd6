import AppearanceScreen from '../appearance/AppearanceScreen';
import ExportScreen from '../export/ExportScreen';
import PrivacyScreen from './PrivacyScreen';

export const privacyRoutes = {
  Appearance: AppearanceScreen,
  Export: ExportScreen,
  Privacy: PrivacyScreen,
};
