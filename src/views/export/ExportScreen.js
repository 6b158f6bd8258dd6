import {useNavigation} from '@react-navigation/native';

import Button from '../components/Button';
import Screen from '../components/Screen';
import ExportOverview from './ExportOverview';
import ExportProgress from './ExportProgress';
import ExportResult from './ExportResult';
import {useExport} from './useExport';

const ExportScreen = () => {
  const navigation = useNavigation();
  const {status, startExport, cancelExport, savePart} = useExport();
  const {step, part} = status;

  if (step === 'idle' || step === 'failed') {
    const title = step === 'failed' ? 'Try again' : 'Export without encryption';
    // This button is busy for the whole export. The key keeps a later one from inheriting that.
    const startButton = <Button key="start" title={title} onPress={startExport} />;
    return (
      <Screen title="Export" footer={startButton}>
        {step === 'failed' ? <ExportResult status={status} /> : <ExportOverview />}
      </Screen>
    );
  }

  if (step === 'done') {
    return (
      <Screen title="Export" footer={<Button title="Done" onPress={() => navigation.goBack()} />}>
        <ExportResult status={status} />
      </Screen>
    );
  }

  const footer = (
    <>
      {(step === 'ready' || step === 'saving') && (
        <Button
          title={part.partCount > 1 ? `Save part ${part.partNumber}` : 'Save ZIP file'}
          icon="tray-arrow-down"
          isBusy={step === 'saving'}
          onPress={savePart}
        />
      )}
      <Button title="Cancel" variant="text" isDisabled={step === 'saving'} onPress={cancelExport} />
    </>
  );

  return (
    <Screen title="Export" footer={footer}>
      <ExportProgress status={status} />
    </Screen>
  );
};

export default ExportScreen;
