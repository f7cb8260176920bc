import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getCard, renderLibrary, typeQuery, waitForCards } from '@/test/support/libraryScreen';
import { pressControl } from '@/test/support/pressControl';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

let services;
beforeEach(async () => {
  services = await createTestDependencies();
  await seedDocument(services, { title: 'Bill', pages: [{ text: 'Rechnung' }] });
  await seedDocument(services, {
    title: 'Policy',
    notes: 'Spare key',
    pages: [{ text: 'Beitragsrechnung', codes: [{ format: 'qr', value: 'Zurich' }] }],
  });
});

/** Runs `intercept` before each statement that holds `sqlPart`. */
function interceptStatements(sqlPart, intercept) {
  const runQuery = services.sqlDriver.query.bind(services.sqlDriver);
  jest.spyOn(services.sqlDriver, 'query').mockImplementation(async (sql, parameters) => {
    if (sql.includes(sqlPart)) await intercept();
    return runQuery(sql, parameters);
  });
}

function interceptVocabularyQueries(intercept) {
  interceptStatements('search_words', intercept);
}

describe('similar matches', () => {
  it('follow the exact results under their heading', async () => {
    await renderLibrary(services);

    typeQuery('rechnung');

    await waitForCards(['Bill', 'Policy']);
    expect(screen.getByText('Similar matches')).toBeOnTheScreen();
    expect(screen.getByText('1 result')).toBeOnTheScreen();
  });

  it('replace "No results"', async () => {
    await renderLibrary(services);

    typeQuery('rechnumg');

    await waitForCards(['Bill']);
    expect(screen.getByText('No exact matches')).toBeOnTheScreen();
  });

  it('do not delay the exact results', async () => {
    await renderLibrary(services);
    interceptVocabularyQueries(() => new Promise(() => {}));

    typeQuery('rechnung');

    await waitForCards(['Bill']);
  });

  it('suppress "No results" while their search is pending', async () => {
    await renderLibrary(services);
    interceptVocabularyQueries(() => new Promise(() => {}));

    typeQuery('zeppelin');

    await waitForCards([]);
    expect(screen.queryByText('No results')).toBeNull();
  });

  it('show "No results" if their search finds nothing', async () => {
    await renderLibrary(services);

    typeQuery('zeppelin');

    expect(await screen.findByText('No results')).toBeOnTheScreen();
  });

  it('are no longer searched after the next keystroke', async () => {
    await renderLibrary(services);
    let finishStatement;
    const intercept = jest.fn(() => new Promise((resolve) => (finishStatement = resolve)));
    interceptVocabularyQueries(intercept);
    typeQuery('zeppelin');
    await waitFor(() => expect(intercept).toHaveBeenCalled());
    const abortSpy = jest.spyOn(AbortController.prototype, 'abort');

    typeQuery('bil');
    await waitFor(() => expect(abortSpy).toHaveBeenCalled());
    finishStatement();

    await waitForCards(['Bill']);
    expect(intercept).toHaveBeenCalledTimes(1);
  });

  it('offer a retry if their search fails', async () => {
    await renderLibrary(services);
    // The mock rejects every call, because the analysis of the seeded documents also repeats the
    // search.
    const intercept = jest.fn().mockRejectedValue(new Error('disk I/O error'));
    interceptVocabularyQueries(intercept);
    typeQuery('rechnumg');
    await screen.findByRole('button', { name: 'Retry' });
    intercept.mockReset();

    await pressControl('Retry');

    await waitForCards(['Bill']);
  });
});

describe('more than a page of results', () => {
  beforeEach(async () => {
    for (let index = 0; index < 32; index++) await seedDocument(services, { title: 'Ticket' });
  });

  it('are counted', async () => {
    await renderLibrary(services);

    typeQuery('ticket');

    expect(await screen.findByText('32 results')).toBeOnTheScreen();
  });

  it('are listed before they are counted', async () => {
    await renderLibrary(services);
    interceptStatements(
      'count(*) AS documentCount FROM documents WHERE deleted_at IS NULL AND +row_id',
      () => new Promise(() => {}),
    );

    typeQuery('ticket');

    expect(await screen.findByText('12+ results')).toBeOnTheScreen();
  });

  it('are limited to the first page until the list scrolls', async () => {
    await renderLibrary(services);

    typeQuery('ticket');

    await screen.findByText('32 results');
    expect(screen.getByTestId('document-list').props.data).toHaveLength(12);
  });

  it('continue when the list reaches its end', async () => {
    await renderLibrary(services);
    typeQuery('ticket');
    await screen.findByText('32 results');

    fireEvent(screen.getByTestId('document-list'), 'endReached');

    await waitFor(() => expect(screen.getByTestId('document-list').props.data).toHaveLength(32));
  });
});

it.each([
  ['beitrag', /Page 1 Beitragsrechnung/, /^Text/],
  ['zurich', /Code on page 1 Zurich/, /^Codes/],
  ['spare', /Notes Spare key/, /^Info/],
])('shows the snippet for %j, and opens its tab', async (query, expectedSnippet, expectedTab) => {
  await renderLibrary(services);
  typeQuery(query);
  await waitFor(() => expect(getCard('Policy')).toHaveTextContent(expectedSnippet));

  fireEvent.press(getCard('Policy'));

  expect(await screen.findByRole('tab', { name: expectedTab, selected: true })).toBeOnTheScreen();
});

it.each(['ocrStatus', 'codeScanStatus'])('shows on a card that %s is failed', async (field) => {
  await seedDocument(services, { title: 'Receipt', pages: [{}, { [field]: 'failed' }] });

  await renderLibrary(services);

  await waitFor(() => expect(getCard('Receipt')).toHaveTextContent(/Recognition failed/));
});
