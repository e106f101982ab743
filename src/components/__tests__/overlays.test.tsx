import { fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, Modal, Text } from 'react-native';

import {
  BottomSheet,
  Button,
  FloatingMessageHost,
  FloatingMessageProvider,
  PanicSlotContext,
  StackScreen,
  TabScreen,
  useFloatingMessage,
} from '..';
import { renderComponent } from './renderComponent';

describe('PanicSlotContext', () => {
  const sheet = <BottomSheet isVisible onClose={jest.fn()} title="Deny" />;

  function renderWithSlots(element, overrides = {}) {
    const slots = { floating: <Text>floating</Text>, header: <Text>header</Text>, ...overrides };
    renderComponent(<PanicSlotContext value={slots}>{element}</PanicSlotContext>);
  }

  test.each([
    ['StackScreen', 'header', <StackScreen />],
    ['TabScreen', 'floating', <TabScreen />],
    ['BottomSheet', 'header', sheet],
  ])('%s renders the %s slot', (_name, slot, element) => {
    renderWithSlots(element);

    expect(screen.getByText(slot)).toBeOnTheScreen();
  });

  test('hasPanicControl={false} omits the slot', () => {
    renderWithSlots(<StackScreen hasPanicControl={false} />);

    expect(screen.queryByText('header')).toBeNull();
  });

  test('areSheetsHidden hides an open sheet', () => {
    renderWithSlots(sheet, { areSheetsHidden: true });

    expect(screen.queryByText('Deny')).toBeNull();
  });
});

describe('useFloatingMessage', () => {
  function SaveButton() {
    const showMessage = useFloatingMessage();
    return <Button label="Save" onPress={() => showMessage({ title: 'Saved' })} />;
  }

  function Host({ isSheetVisible = false }) {
    return (
      <FloatingMessageProvider>
        <SaveButton />
        <FloatingMessageHost />
        <BottomSheet isVisible={isSheetVisible} onClose={jest.fn()} title="Deny" />
      </FloatingMessageProvider>
    );
  }

  function renderHost() {
    return renderComponent(<Host />);
  }

  test('shows the message inside an open sheet', () => {
    renderComponent(<Host isSheetVisible />);

    fireEvent.press(screen.getByText('Save', { includeHiddenElements: true }));

    expect(within(screen.UNSAFE_getByType(Modal)).getByText('Saved')).toBeOnTheScreen();
  });

  test('removes an earlier message when a sheet opens', () => {
    renderComponent(<Host />);
    fireEvent.press(screen.getByText('Save'));

    screen.rerender(<Host isSheetVisible />);

    expect(screen.queryByText('Saved', { includeHiddenElements: true })).toBeNull();
  });

  test('keeps the message when its sheet closes', () => {
    renderComponent(<Host isSheetVisible />);
    fireEvent.press(screen.getByText('Save', { includeHiddenElements: true }));

    screen.rerender(<Host />);

    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });

  test('shows the message only in its own provider', () => {
    const hosts = [renderHost(), renderHost()];

    fireEvent.press(hosts[1].getByText('Save'));

    expect(hosts.map((host) => host.queryAllByText('Saved').length)).toEqual([0, 1]);
  });

  test('announces the message to screen readers', () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

    fireEvent.press(renderHost().getByText('Save'));

    expect(announce).toHaveBeenCalledWith('Saved');
  });
});
