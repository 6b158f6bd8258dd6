import BackupOffer from '../backup/BackupOffer';
import DetectionBanner from '../nearby/DetectionBanner';
import RunningFinds from '../nearby/find/RunningFinds';

/** The banners above the moments. Each one renders nothing while it does not apply. */
const TimelineNotices = () => (
  <>
    <DetectionBanner />
    <RunningFinds />
    <BackupOffer />
  </>
);

export default TimelineNotices;
