import { screen } from '@testing-library/react-native';

import { createPageWithLines } from '@/test/support/pageLines';
import { pressControl } from '@/test/support/pressControl';
import { renderApp } from '@/test/support/renderApp';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

const PAGES = [
  createPageWithLines('Fill the tank'),
  createPageWithLines('Fault codes', 'The tank is not seated', ['Lift the ap', 'Lift the flap']),
  createPageWithLines('Empty the tank', 'Wasserrechnung'),
];

/** Opens Detail with `parameters`, as a search result on the second of `pages` does. */
async function openResult(parameters, pages = PAGES) {
  const services = await createTestDependencies();
  const seeded = await seedDocument(services, { pages, notes: 'Order a new tank' });
  const search = new URLSearchParams({ pageId: seeded.pages[1].id, ...parameters });
  renderApp(services, `/documents/${seeded.document.id}?${search}`);
}

it('opens on the result’s page, with its line marked on the picture', async () => {
  await openResult({ query: 'tank' });

  expect(await screen.findByTestId('match-mark')).toBeOnTheScreen();
  expect(screen.getByText('2 of 3')).toBeOnTheScreen();
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ now: 2 });
});

it('marks a line that only its alternate reading matches', async () => {
  await openResult({ query: 'flap' });

  expect(await screen.findByTestId('match-mark')).toBeOnTheScreen();
  expect(await screen.findByTestId('active-match')).toHaveTextContent('Lift the ap');
});

it('marks the word of a similar match', async () => {
  await openResult({ query: 'rechnung', match: 'similar' });

  expect(await screen.findByTestId('active-match')).toHaveTextContent(/rechnung$/);
});

it('marks only the text of a page without stored lines', async () => {
  await openResult({ query: 'tank' }, [{}, { text: 'The tank' }]);

  await screen.findByTestId('active-match');

  expect(screen.queryByTestId('match-mark')).toBeNull();
});

it('hides Copy All while a match is active', async () => {
  await openResult({ query: 'tank' });

  await screen.findByTestId('active-match');

  expect(screen.queryByRole('button', { name: 'Copy All' })).toBeNull();
});

it('keeps the viewer’s active match when the viewer closes', async () => {
  await openResult({ query: 'tank' });
  await pressControl('View full screen');
  await screen.findByText('“tank” · 2 of 3');

  await pressControl('Next match');
  await pressControl('Close');

  expect(screen.getByText('3 of 3')).toBeOnTheScreen();
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ now: 3 });
});

it('opens on Info for a note', async () => {
  await openResult({ query: 'tank', tab: 'info' });

  expect(await screen.findByDisplayValue('Order a new tank')).toBeOnTheScreen();
});

it('opens on Codes for a code', async () => {
  const codes = [{ format: 'qr', value: 'TANK-4471' }];

  await openResult({ query: 'tank', tab: 'codes' }, [PAGES[0], { codes }]);

  expect(await screen.findByTestId('code-value')).toHaveTextContent('TANK-4471');
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ now: 2 });
});
