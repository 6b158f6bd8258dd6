import {appendGreeting, getGreetingWaitMs} from '../../src/domain/greetings';
import {HOUR_MS, MINUTE_MS} from '../../src/domain/time';

const SENT = {connectionId: 'maya', direction: 'sent'};
const RECEIVED = {connectionId: 'maya', direction: 'received'};

test('keeps the last 5 greetings of each connection and direction', () => {
  const others = [
    {...SENT, at: 0},
    {connectionId: 'dad', direction: 'received', at: 0},
  ];
  const received = Array.from({length: 50}, (_, at) => ({...RECEIVED, at}));

  expect(received.reduce(appendGreeting, others)).toEqual([...others, ...received.slice(-5)]);
});

test('the wait counts down from the last greeting in the same direction', () => {
  const greetings = [
    {...SENT, at: 0},
    {...RECEIVED, at: MINUTE_MS},
  ];

  expect(getGreetingWaitMs(greetings, SENT, 2 * MINUTE_MS)).toBe(3 * MINUTE_MS);
  expect(getGreetingWaitMs(greetings, SENT, 5 * MINUTE_MS)).toBe(0);
});

test('setting the clock back does not lengthen the wait', () => {
  expect(getGreetingWaitMs([{...SENT, at: HOUR_MS}], SENT, 0)).toBe(0);
});
