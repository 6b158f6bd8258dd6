/** The banners above the moments. Each one renders nothing while it does not apply. */
const TimelineNotices = () => <></>;

export default TimelineNotices;
