import AppearanceScreen from '../appearance/AppearanceScreen';
import ExportScreen from '../export/ExportScreen';
import PrivacyScreen from '../privacy/PrivacyScreen';

export const settingsRoutes = {
  Appearance: AppearanceScreen,
  Export: ExportScreen,
  Privacy: PrivacyScreen,
};
