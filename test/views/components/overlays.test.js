import {screen} from '@testing-library/react-native';
import {useState} from 'react';

import BottomSheet from '../../../src/views/components/BottomSheet';
import Dialog from '../../../src/views/components/Dialog';
import Text from '../../../src/views/components/Text';
import {useIsLocked} from '../../../src/views/hooks/useIsLocked';
import {createTestApp} from '../../factories/createTestApp';
import {press, renderComponent} from '../renderApp';

jest.mock('../../../src/views/hooks/useIsLocked');

describe.each([
  ['Dialog', Dialog],
  ['BottomSheet', BottomSheet],
])('%s', (name, Overlay) => {
  const renderOverlay = async ({isVisible, isLocked}) => {
    useIsLocked.mockReturnValue(isLocked);
    await renderComponent(
      await createTestApp(),
      <Overlay isVisible={isVisible} title="Name place" onClose={jest.fn()}>
        <Text>Eagle Ridge</Text>
      </Overlay>,
    );
  };

  test('renders its content while visible', async () => {
    await renderOverlay({isVisible: true, isLocked: false});

    expect(screen.getByText('Eagle Ridge')).toBeOnTheScreen();
  });

  test('renders nothing while the app is locked', async () => {
    await renderOverlay({isVisible: true, isLocked: true});

    expect(screen.queryByText('Eagle Ridge', {includeHiddenElements: true})).toBeNull();
  });
});

test('BottomSheet calls onClose from its close button', async () => {
  useIsLocked.mockReturnValue(false);
  const onClose = jest.fn();
  await renderComponent(
    await createTestApp(),
    <BottomSheet isVisible title="Name place" onClose={onClose} />,
  );
  await press('Close');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a second modal waits until the first one has closed', async () => {
  const Overlays = () => {
    const [isSheetVisible, setIsSheetVisible] = useState(true);
    return (
      <>
        <BottomSheet
          isVisible={isSheetVisible}
          title="Name place"
          onClose={() => setIsSheetVisible(false)}
        />
        <Dialog isVisible title="Maya wants to find you" />
      </>
    );
  };
  useIsLocked.mockReturnValue(false);
  await renderComponent(await createTestApp(), <Overlays />);
  expect(screen.queryByText('Maya wants to find you')).toBeNull();

  await press('Close');
  expect(screen.getByText('Maya wants to find you')).toBeOnTheScreen();
});
