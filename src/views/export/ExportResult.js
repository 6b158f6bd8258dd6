import {formatByteCount, formatCount} from '../../domain/format';
import Banner from '../components/Banner';
import EmptyState from '../components/EmptyState';

const describeFailure = ({code, details}) => {
  if (code !== 'DISK_FULL') {
    return {
      icon: 'alert-circle-outline',
      title: 'The export didn’t finish',
      message: 'Nothing on this phone was changed. Please try again.',
    };
  }
  const {missingByteCount} = details;
  const amount = missingByteCount ? formatByteCount(missingByteCount) : 'some space';
  return {
    icon: 'harddisk',
    title: 'This phone is too full',
    message: `The export needs room while it’s packed. Free up ${amount} and try again.`,
  };
};

const ExportResult = ({status: {error, partCount, missingFileCount}}) => {
  if (error) {
    return <EmptyState {...describeFailure(error)} />;
  }

  return (
    <>
      {missingFileCount > 0 && (
        <Banner
          icon="image-broken-variant"
          title={`${formatCount(missingFileCount, 'photo or clip', 'photos or clips')} left out`}
          message="Nearkeep couldn’t find every file on this phone. Everything else was exported."
        />
      )}
      <EmptyState
        icon="check-bold"
        title="Export saved"
        message={
          partCount > 1
            ? `Unzip all ${partCount} parts into the same folder to see everything together.`
            : 'Unzip it on any phone or computer to read your months and see your photos.'
        }
      />
    </>
  );
};

export default ExportResult;
