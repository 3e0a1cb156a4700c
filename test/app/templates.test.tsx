import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  chooseOption,
  getCurrentScreenName,
  goBack,
  launchApp,
  pressButton,
  relaunchApp,
  startDraft,
  typeText,
} from '../support/appDriver';

const SAVED_HEADINGS = [{ text: 'Scope' }, { text: 'Cost', hint: 'Spend against budget' }];

let services;

function getHeadingTexts() {
  return screen.getAllByLabelText(/^Heading \d+$/).map((field) => field.props.value);
}

async function fillTemplate(name = 'Gate review') {
  await pressButton('New template');
  await typeText('Template name', name);
  await typeText('Heading 1', 'Scope');
  await pressButton('Add heading');
  await typeText('Heading 2', ' Cost ');
  await pressButton('Add hint to heading 2');
  await typeText('Hint for heading 2', 'Spend against budget');
}

async function createTemplate(name?) {
  await fillTemplate(name);
  await pressButton('Save');
}

beforeEach(async () => {
  services = await launchApp();
  await pressButton('Templates');
});

describe('a new template', () => {
  test('survives a relaunch', async () => {
    await createTemplate();
    await relaunchApp(services);
    await pressButton('Templates');
    expect(screen.getByText('Scope · Cost')).toBeVisible();
  });

  test('is saved once by a double tap', async () => {
    await fillTemplate();
    const saveButton = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime();
    expect(screen.getAllByRole('button', { name: 'Gate review' })).toHaveLength(1);
  });

  test('reports empty fields only after Save', async () => {
    await pressButton('New template');
    expect(screen.queryByRole('alert')).toBeNull();
    await pressButton('Save');
    expect(screen.getByText('Enter a name.')).toBeVisible();
    expect(screen.getByText('Enter a heading.')).toBeVisible();
  });

  test('reports a long heading while it is typed, without cutting it', async () => {
    await pressButton('New template');
    await typeText('Heading 1', 'a'.repeat(61));
    expect(screen.getByText('Use at most 60 characters. This has 61.')).toBeVisible();
    expect(getHeadingTexts()).toEqual(['a'.repeat(61)]);
  });

  test("cannot take another template's name", async () => {
    await createTemplate();
    await createTemplate(' GATE\u00a0review');
    expect(screen.getByText('Another template already has this name.')).toBeVisible();
  });

  test('cannot have a 13th heading', async () => {
    await pressButton('New template');
    for (let addedCount = 0; addedCount < 11; addedCount += 1) await pressButton('Add heading');
    expect(getHeadingTexts()).toHaveLength(12);
    expect(screen.getByRole('button', { name: 'Add heading' })).toBeDisabled();
  });

  test('cannot lose its only heading', async () => {
    await pressButton('New template');
    expect(screen.getByRole('button', { name: 'Remove heading 1' })).toBeDisabled();
  });
});

test('a duplicate of a built-in format has its hints and an unused name', async () => {
  await pressButton('Executive weekly');
  await pressButton('Duplicate');
  expect(screen.getByLabelText('Template name')).toHaveDisplayValue('Executive weekly 2');
  expect(screen.getByLabelText('Hint for heading 3')).toHaveDisplayValue('Finished outcomes only.');
});

describe('editing a saved template', () => {
  beforeEach(async () => {
    await createTemplate();
    await pressButton('Gate review');
  });

  test.each(['Move heading 2 up', 'Move heading 1 down'])('%s reorders it', async (buttonName) => {
    await pressButton(buttonName);
    await pressButton('Save');
    expect(screen.getByText('Cost · Scope')).toBeVisible();
  });

  test('removing a heading with text needs confirmation', async () => {
    await pressButton('Remove heading 1');
    await pressButton('Remove heading');
    expect(getHeadingTexts()).toEqual(['Cost']);
  });

  test('Back with no changes closes the editor', async () => {
    await goBack();
    expect(getCurrentScreenName()).toBe('Templates');
  });

  test('Back, then Keep editing, keeps the changes', async () => {
    await typeText('Heading 1', 'Goal');
    await goBack();
    await pressButton('Keep editing');
    expect(getHeadingTexts()).toEqual(['Goal', 'Cost']);
  });

  test('Back, then Discard changes, leaves the saved template', async () => {
    await typeText('Heading 1', 'Goal');
    await goBack();
    await pressButton('Discard changes');
    expect(screen.getByText('Scope · Cost')).toBeVisible();
  });

  test('Duplicate adds a second template', async () => {
    await pressButton('Duplicate');
    await pressButton('Save');
    expect(screen.getAllByText('Scope · Cost')).toHaveLength(2);
  });

  test('Duplicate asks about unsaved changes', async () => {
    await typeText('Heading 1', 'Goal');
    await pressButton('Duplicate');
    expect(screen.getByRole('button', { name: 'Discard changes' })).toBeVisible();
  });

  test('cancelling Delete keeps it', async () => {
    await pressButton('Delete');
    await pressButton('Cancel');
    await goBack();
    expect(screen.getByRole('button', { name: 'Gate review' })).toBeVisible();
  });
});

describe('a memo written with a template', () => {
  beforeEach(async () => {
    await createTemplate();
    await goBack();
    await startDraft('scope is the Oslo site, cost 4.2M against a budget of 4.0M');
    await pressButton(/^Format/);
    await chooseOption('Gate review');
    await pressButton('Generate');
  });

  test('passes the hints to the model', () => {
    expect(services.languageModel.calls[0].headings).toEqual(SAVED_HEADINGS);
  });

  test('passes the hints after the template is deleted and the app is relaunched', async () => {
    await goBack();
    await pressButton('Templates');
    await pressButton('Gate review');
    await pressButton('Delete');
    await pressButton('Delete template');
    await relaunchApp(services);
    await pressButton(/, Gate review, /);
    await pressButton('Regenerate');
    expect(services.languageModel.calls.at(-1)).toMatchObject({
      task: 'regenerate',
      headings: SAVED_HEADINGS,
    });
  });
});
