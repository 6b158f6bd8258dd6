import {MINUTE_MS} from '../../../src/domain/time';
import {openPreview} from './openPreview';

/** The result of openPreview for two paired phones in range, with phone A on Maya's page. */
export const openNearbyPair = async options => {
  const preview = await openPreview({data: 'paired', distance: 'near', ...options});
  await preview.advanceTime(MINUTE_MS);
  await preview.phoneA.openTab('People');
  await preview.phoneA.getByRole('button', /Maya/).click();
  return preview;
};
