import {MINUTE_MS, SECOND_MS} from '../../src/domain/time';
import {createNearbyPair} from '../nearby/createNearbyPair';
import {PLATFORM_PAIRS} from '../simulation/createPair';

test.each(PLATFORM_PAIRS)(
  'acceptance 8: both see the meter, and the session expires after 15 minutes (%s, %s)',
  async (...platforms) => {
    const {simulation, sam, maya, deliverRequest} = await createNearbyPair(...platforms);
    await deliverRequest();
    const getStates = () => [sam.getFind().state, maya.getFind().state];

    await maya.device.pressNotification(maya.listNotifications('findRequest')[0], 'allow');
    await simulation.advanceTime(MINUTE_MS);
    expect([sam.getCloseness(), maya.getCloseness()]).toEqual(['near', 'near']);

    await simulation.advanceTime(14 * MINUTE_MS - 2 * SECOND_MS);
    expect(getStates()).toEqual(['active', 'active']);

    await simulation.advanceTime(4 * SECOND_MS);
    expect(getStates()).toEqual(['expired', 'expired']);
    expect([sam.getCloseness(), maya.getCloseness()]).toEqual([null, null]);
  },
);

test.each(PLATFORM_PAIRS)(
  'acceptance 9: a declined request shows as declined, with no meter (%s, %s)',
  async (...platforms) => {
    const {simulation, sam, maya, deliverRequest} = await createNearbyPair(...platforms);
    await deliverRequest();

    maya.declineFind();
    await simulation.advanceTime(30 * SECOND_MS);

    expect(sam.getFind()).toMatchObject({state: 'declined', endReason: 'peer'});
    expect(sam.getCloseness()).toBeNull();
    expect(sam.device.getState().findSignals).toEqual({});
  },
);
