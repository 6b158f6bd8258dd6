import Button from '../components/Button';
import Screen from '../components/Screen';
import {useGoBack} from '../hooks/useGoBack';
import ExportOverview from './ExportOverview';
import ExportProgress from './ExportProgress';
import ExportResult from './ExportResult';
import {useExport} from './useExport';

const ExportScreen = () => {
  const goBack = useGoBack();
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
      <Screen title="Export" footer={<Button title="Done" onPress={goBack} />}>
        <ExportResult status={status} />
      </Screen>
    );
  }

  // Save takes the position of the start button, so that a double tap on that cannot cancel.
  const footer = (
    <>
      <Button title="Cancel" variant="text" isDisabled={step === 'saving'} onPress={cancelExport} />
      <Button
        title={part?.partCount > 1 ? `Save part ${part.partNumber}` : 'Save ZIP file'}
        icon="tray-arrow-down"
        isDisabled={step === 'preparing' || step === 'writing'}
        isBusy={step === 'saving'}
        onPress={savePart}
      />
    </>
  );

  return (
    <Screen title="Export" footer={footer}>
      <ExportProgress status={status} />
    </Screen>
  );
};

export default ExportScreen;
