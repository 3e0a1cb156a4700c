// A browser has no system text size, keyboard or safe area, so these are checked through props.
import { screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { navigationRef } from '@/navigation/navigationRef';
import { BAR_FONT_SCALE_LIMIT, SPACE } from '@/theme';
import { launchApp, pressButton, startDraft } from '../support/appDriver';
import { launchWithMemo } from '../support/memoDriver';
import { launchWithProMemo } from '../support/proMemoDriver';
import { createTestServices } from '../support/testServices';

const INSETS = { top: 24, right: 0, bottom: 48, left: 0 };

function setKeyboardVisible(isVisible) {
  useKeyboardState.mockImplementation((selector) => selector({ isVisible }));
}

/** The nearest value of a style property, from `element` up. */
function findAncestorStyle(element, property) {
  return (
    StyleSheet.flatten(element.props.style)?.[property] ??
    findAncestorStyle(element.parent, property)
  );
}

beforeEach(() => {
  Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale: 2 } });
  useSafeAreaInsets.mockReturnValue(INSETS);
  setKeyboardVisible(false);
});

test('text is capped in a footer, and not in the scrolling content', async () => {
  await launchApp(createTestServices({ network: 'offline' }));
  await pressButton(/Get Pro$/);
  expect(screen.getByRole('alert')).toHaveProp('maxFontSizeMultiplier', BAR_FONT_SCALE_LIMIT);
  expect(screen.getByText('Unlimited memos').props.maxFontSizeMultiplier).toBeUndefined();
});

test('with large text and the keyboard, the toolbar leaves its room to the notes', async () => {
  await launchApp();
  setKeyboardVisible(true);
  await startDraft('typed line');
  expect(screen.queryByRole('button', { name: 'Paste' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Generate' })).toBeVisible();
});

test("the header's title is hidden only while Cancel and Save need its room", async () => {
  await launchWithMemo();
  await pressButton('Edit');
  expect(navigationRef.getCurrentOptions().headerTitle).toBe('');
  await pressButton('Cancel');
  expect(navigationRef.getCurrentOptions().headerTitle).toBeUndefined();
});

test('a dialog stays above the bottom inset', async () => {
  await launchApp();
  await pressButton('Settings');
  await pressButton('Delete all data');
  const dialog = screen.getByLabelText('Delete all data?');
  expect(findAncestorStyle(dialog, 'paddingBottom')).toBe(INSETS.bottom + SPACE.lg);
});

describe('the review', () => {
  beforeEach(async () => {
    await launchWithProMemo();
    await pressButton('Review');
  });

  test('wraps its three tiles at large text', () => {
    const tileWidth = findAncestorStyle(screen.getByText('Risk ownership'), 'minWidth');
    expect(tileWidth * 3).toBeGreaterThan(Dimensions.get('window').width);
  });

  test('scrolls far enough to show Apply under the focused answer', () => {
    const hintAndButtonHeight = 100;
    const scrollView = screen.root.findAll(({ props }) => 'bottomOffset' in props).at(-1);
    expect(scrollView.props.bottomOffset).toBeGreaterThan(hintAndButtonHeight);
  });
});

test('Home hides New memo while the keyboard is open', async () => {
  setKeyboardVisible(true);
  await launchApp();
  expect(screen.queryByRole('button', { name: 'New memo' })).toBeNull();
});
