import {useSelector} from 'react-redux';

import {formatNumber, formatTotalDuration, pluralize} from '../../../domain/format';
import {selectMonths, selectTotals} from '../../../redux/moments/selectors';
import StatRow from '../../components/StatRow';

const PersonTotals = ({connectionId}) => {
  const momentCount = useSelector(state => selectTotals(state, connectionId).momentCount);
  const monthCount = useSelector(state => selectMonths(state, connectionId).length);
  const totalText = useSelector(state =>
    formatTotalDuration(selectTotals(state, connectionId).durationMs),
  );

  return (
    <StatRow
      stats={[
        {value: formatNumber(momentCount), label: pluralize(momentCount, 'moment')},
        {value: totalText, label: 'together'},
        {value: formatNumber(monthCount), label: pluralize(monthCount, 'month')},
      ]}
    />
  );
};

export default PersonTotals;
