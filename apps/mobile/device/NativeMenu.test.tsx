import { fireEvent, render, screen } from '@testing-library/react-native';
import { NativeMenu } from './NativeMenu';

test('runs only the action that the native menu reports', () => {
  const actions = [
    { title: 'Compare versions', onPress: jest.fn() },
    { title: 'Delete memo', isDestructive: true, onPress: jest.fn() },
  ];
  render(<NativeMenu accessibilityLabel="More actions" actions={actions} />);

  const trigger = screen.getByRole('button', { name: 'More actions' });
  fireEvent(trigger, 'pressAction', { nativeEvent: { event: '1' } });

  expect(actions.map(({ onPress }) => onPress.mock.calls.length)).toEqual([0, 1]);
});
