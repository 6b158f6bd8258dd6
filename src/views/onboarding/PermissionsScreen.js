import {usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {useDispatch} from 'react-redux';

import {completeOnboarding} from '../../redux/profile/thunks';
import Banner from '../components/Banner';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import ProgressBar from '../components/ProgressBar';
import Screen from '../components/Screen';
import {useAnnouncement} from '../hooks/useAnnouncement';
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

  const showPreviousStep = () => setStepIndex(stepIndex - 1);
  // Android's back button and the iOS swipe also go back by one step.
  usePreventRemove(stepIndex > 0, showPreviousStep);
  useAnnouncement(title);

  const showNextStep = () => {
    if (stepIndex + 1 < steps.length) {
      setStepIndex(stepIndex + 1);
    } else {
      dispatch(completeOnboarding());
    }
  };

  const requestPermission = async () => {
    await permissions.request(permission).catch(reportError);
    showNextStep();
  };

  // Continue is last, as on the earlier screens, so that a repeated tap skips no permission.
  const footer = (
    <>
      {/* App Store review requires an explanation to lead to the system prompt. */}
      {platform.os === 'android' && (
        <Button title="Not now" variant="text" isCompact onPress={showNextStep} />
      )}
      <Button title="Continue" onPress={requestPermission} />
    </>
  );

  return (
    <Screen
      title="Automatic moments"
      subtitle={progressText}
      hasBackButton={stepIndex > 0 || navigation.canGoBack()}
      onBack={stepIndex > 0 ? showPreviousStep : undefined}
      footer={footer}
    >
      <ProgressBar label={progressText} fraction={(stepIndex + 1) / steps.length} />
      <EmptyState icon={icon} title={title} message={message} />
      {tip && <Banner tone="primary" icon="lightbulb-on-outline" message={tip} />}
    </Screen>
  );
};

export default PermissionsScreen;
