import {createSelector} from '@reduxjs/toolkit';
import {listMediaRows} from '../../storage/references';
import {selectConnectionsById} from '../connections/selectors';
import {selectMomentsByMonth} from '../moments/selectors';

export const selectExportSummary = createSelector(
  [selectMomentsByMonth, selectConnectionsById],
  (moments, connections) => {
    const rows = listMediaRows({moments, connections});
    const clipCount = rows.filter(row => row.kind === 'clip').length;
    return {
      momentCount: Object.values(moments).reduce((count, month) => count + month.length, 0),
      photoCount: rows.length - clipCount,
      clipCount,
      mediaByteCount: rows.reduce((count, row) => count + row.byteCount, 0),
    };
  },
);
