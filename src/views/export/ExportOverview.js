import {useSelector} from 'react-redux';

import {formatByteCount, formatNumber, pluralize} from '../../domain/format';
import {selectExportSummary} from '../../redux/export/selectors';
import Banner from '../components/Banner';
import ListCard from '../components/ListCard';
import ListRow from '../components/ListRow';
import SectionLabel from '../components/SectionLabel';
import StatRow from '../components/StatRow';

const createStat = (count, noun) => ({value: formatNumber(count), label: pluralize(count, noun)});

const ExportOverview = () => {
  const {momentCount, photoCount, clipCount, mediaByteCount} = useSelector(selectExportSummary);
  const mediaSize = mediaByteCount > 0 ? `, ${formatByteCount(mediaByteCount)} in all` : '';

  return (
    <>
      <Banner
        icon="lock-open-variant-outline"
        title="An export is not encrypted"
        message="Anyone with the file can see your notes, photos and places. To move to a new phone, use Backup instead."
      />
      <StatRow
        stats={[
          createStat(momentCount, 'moment'),
          createStat(photoCount, 'photo'),
          createStat(clipCount, 'clip'),
        ]}
      />
      <SectionLabel>In your ZIP file</SectionLabel>
      <ListCard>
        <ListRow
          icon="book-open-page-variant-outline"
          title="A journal for each month"
          subtitle="Markdown text that any editor opens"
        />
        <ListRow
          icon="image-multiple-outline"
          title="Photos and voice clips"
          subtitle={`Just as they’re stored${mediaSize}`}
        />
        <ListRow
          icon="code-json"
          title="Data for other apps"
          subtitle="Moments, people, places and badges as JSON. Your keys are left out."
        />
      </ListCard>
    </>
  );
};

export default ExportOverview;
