import {useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useDispatch} from 'react-redux';

import {completeOnboarding} from '../../redux/profile/thunks';
import Banner from '../components/Banner';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import ProgressBar from '../components/ProgressBar';
import Screen from '../components/Screen';
import {useServices} from '../hooks/useServices';
import {listPermissionSteps} from './permissionSteps';

/** A refusal continues like a grant; the Timeline banner then names what is missing. */
const PermissionsScreen = ({navigation}) => {
  const dispatch = useDispatch();
  const {permissions, platform, reportError} = useServices();
  const [stepIndex, setStepIndex] = useState(0);
  const steps = listPermissionSteps(platform);
  const {permission, icon, title, message, tip} = steps[stepIndex];
  const progressText = `Step ${stepIndex + 1} of ${steps.length}`;

  const showNextStep = () => {
    const nextStep = steps[stepIndex + 1];
    if (nextStep) {
      setStepIndex(stepIndex + 1);
      AccessibilityInfo.announceForAccessibility(nextStep.title);
    } else {
      dispatch(completeOnboarding());
    }
  };

  const requestPermission = async () => {
    await permissions.request(permission).catch(reportError);
    showNextStep();
  };

  const footer = (
    <>
      <Button title="Continue" onPress={requestPermission} />
      {/* App Store review requires an explanation to lead to the system prompt. */}
      {platform.os === 'android' && (
        <Button title="Not now" variant="text" isCompact onPress={showNextStep} />
      )}
    </>
  );

  return (
    <Screen
      title="Automatic moments"
      subtitle={progressText}
      hasBackButton={stepIndex > 0 || navigation.canGoBack()}
      onBack={stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined}
      footer={footer}
    >
      <ProgressBar label={progressText} fraction={(stepIndex + 1) / steps.length} />
      <EmptyState icon={icon} title={title} message={message} />
      {tip && <Banner tone="primary" icon="lightbulb-on-outline" message={tip} />}
    </Screen>
  );
};

export default PermissionsScreen;
