import { expect, test } from '../support/test';
import { auditScreen } from './auditScreen';

// Each test alters the Library's DOM, to show that the audit reports that kind of failure.
test.beforeEach(({ app }) => expect(app.getByRole('button', 'Scan')).toBeVisible());

test('the audit reports a control whose only content is an icon', async ({ app, page }) => {
  await app.getByRole('button', 'Scan').evaluate((button) => {
    button.removeAttribute('aria-label');
    button.lastElementChild.remove();
  });

  const { failures } = await auditScreen(page);

  expect(failures.unnamedControls).toMatchObject([{ name: '', role: 'button' }]);
});

test('the audit reports a control without a role', async ({ app, page }) => {
  await app.getByText('Scan or import').evaluate((heading) => {
    heading.parentElement.onclick = () => undefined;
  });

  const { failures } = await auditScreen(page);

  expect(failures.unnamedControls).toMatchObject([{ role: null }]);
});

test('the audit reports a target that is 43 points high', async ({ app, page }) => {
  await app.getByRole('button', 'Scan').evaluate((button) => {
    Object.assign(button.style, { minHeight: '43px', height: '43px' });
  });

  const { failures } = await auditScreen(page);

  expect(failures.smallTargets).toMatchObject([{ name: 'Scan', height: 43 }]);
});

test('the audit reports text of low contrast', async ({ app, page }) => {
  await app.getByRole('button', 'Scan').evaluate((button) => {
    button.style.backgroundColor = '#93C5FD';
  });

  const { failures } = await auditScreen(page);

  expect(failures.lowContrastTexts).toEqual([expect.stringContaining('>Scan<')]);
});

test('the audit reports text of low contrast at one end of a gradient', async ({ app, page }) => {
  await app.getByRole('button', 'Scan').evaluate((button) => {
    button.style.backgroundImage = 'linear-gradient(#1D4ED8, #3B82F6)';
  });

  const { failures } = await auditScreen(page);

  expect(failures.lowContrastGradientTexts).toEqual([
    { text: 'Scan', contrast: expect.closeTo(3.68), minContrast: 4.5 },
  ]);
});

for (const [fault, whiteSpace] of [
  ['is truncated', 'nowrap'],
  ['breaks inside a word', 'normal'],
]) {
  test(`the audit reports a label that ${fault}`, async ({ app, page }) => {
    await app
      .getByText(/^Scan$/)
      .evaluate((label, style) => Object.assign(label.style, style), { width: '20px', whiteSpace });

    const { failures } = await auditScreen(page);

    expect(failures.clippedLabels).toEqual(['Scan']);
  });
}
