import { expect, type Page } from '@playwright/test';
import { auditScreen, chooseOption, clickButton, goBack, openApp, test } from './support';

function getHeadingField(page: Page, headingNumber: number) {
  return page.getByRole('textbox', { name: `Heading ${headingNumber}`, exact: true });
}

async function startTemplate(page: Page, headings: string[]) {
  await openApp(page);
  await clickButton(page, 'Templates');
  await clickButton(page, 'New template');
  await page.getByLabel('Template name').fill('Gate review');
  for (const [index, heading] of headings.entries()) {
    if (index > 0) await clickButton(page, 'Add heading');
    await getHeadingField(page, index + 1).pressSequentially(heading);
  }
}

async function dragHeading(page: Page, fromIndex: number, toIndex: number) {
  const handles = page.getByTestId('drag-handle');
  await handles.nth(toIndex).scrollIntoViewIfNeeded();
  await handles.nth(fromIndex).hover();
  const { x, y, width, height } = await handles.nth(toIndex).boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 20 });
  await page.mouse.up();
}

test('dragging a handle reorders the headings', async ({ page }) => {
  await startTemplate(page, ['Scope', 'Cost', 'Risks', 'Decision']);
  await dragHeading(page, 3, 1);
  await expect(getHeadingField(page, 2)).toHaveValue('Decision');
  await dragHeading(page, 0, 1);
  await expect(getHeadingField(page, 1)).toHaveValue('Decision');
  await auditScreen(page, 'template-editor');
  await clickButton(page, 'Save');
  await expect(page.getByText('Decision · Scope · Cost · Risks')).toBeVisible();
  await auditScreen(page, 'templates');
});

test('Save focuses the first invalid field', async ({ page }) => {
  await startTemplate(page, ['Scope', '', '']);
  await clickButton(page, 'Save');
  await expect(getHeadingField(page, 2)).toBeFocused();
  await auditScreen(page, 'template-editor-invalid');
});

test('a built-in format is duplicated in the default language', async ({ page }) => {
  await openApp(page);
  await clickButton(page, 'Settings');
  await clickButton(page, /^Language/);
  await chooseOption(page, 'German');
  await goBack(page);
  await clickButton(page, 'Templates');
  await auditScreen(page, 'templates-empty');
  await clickButton(page, 'Board update');
  await auditScreen(page, 'templates-builtin');
  await clickButton(page, 'Duplicate');
  await expect(getHeadingField(page, 1)).toHaveValue('Zusammenfassung');
  await auditScreen(page, 'template-editor-copy');
});

test('deleting a template returns to the list', async ({ page }) => {
  await startTemplate(page, ['Scope']);
  await clickButton(page, 'Save');
  await clickButton(page, 'Gate review');
  await auditScreen(page, 'template-editor-saved');
  await clickButton(page, 'Delete');
  await auditScreen(page, 'template-editor-delete');
  await clickButton(page, 'Delete template');
  await expect(page.getByText('No templates yet')).toBeVisible();
});
