import { expect, test } from '../support/test';
import { auditScreen } from './auditScreen';

// Each test damages the Library's real Scan button, to show that the audit notices.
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
