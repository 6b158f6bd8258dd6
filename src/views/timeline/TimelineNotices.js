import BackupOffer from '../backup/BackupOffer';

/** The banners above the moments. Each one renders nothing while it does not apply. */
const TimelineNotices = () => (
  <>
    <BackupOffer />
  </>
);

export default TimelineNotices;
