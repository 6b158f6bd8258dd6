import {formatByteCount} from '../../domain/format';
import Banner from '../components/Banner';
import EmptyState from '../components/EmptyState';
import ProgressBar from '../components/ProgressBar';
import Spinner from '../components/Spinner';
import Text from '../components/Text';

const KEEP_OPEN_MESSAGE = 'Keep Nearkeep open. This can take a few minutes.';

const ExportProgress = ({status: {step, part, percent, hasSaveFailed}}) => {
  if (step === 'preparing') {
    return (
      <EmptyState icon="package-variant" title="Gathering your moments" message={KEEP_OPEN_MESSAGE}>
        <Spinner label="Gathering your moments" />
      </EmptyState>
    );
  }

  const {partNumber, partCount, fileName, byteCount} = part;
  const partName = `${partNumber} of ${partCount}`;

  if (step === 'writing') {
    const title = partCount > 1 ? `Packing part ${partName}` : 'Packing your export';
    return (
      <EmptyState icon="package-variant" title={title} message={KEEP_OPEN_MESSAGE}>
        <ProgressBar fraction={percent / 100} label={title} />
        <Text variant="caption" color="secondaryText" align="center">
          {`${percent}% of ${formatByteCount(byteCount)}`}
        </Text>
      </EmptyState>
    );
  }

  return (
    <>
      {hasSaveFailed && (
        <Banner
          tone="error"
          icon="alert-circle-outline"
          title="It couldn’t be saved there"
          message="That place may be full. Free up some space or choose another, then save again."
        />
      )}
      <EmptyState
        icon="folder-zip-outline"
        title={partCount > 1 ? `Part ${partName} is ready` : 'Your export is ready'}
        message={`${fileName}\n${formatByteCount(byteCount)} · Keep it somewhere private`}
      />
    </>
  );
};

export default ExportProgress;
