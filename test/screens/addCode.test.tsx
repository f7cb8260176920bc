import { fireEventAsync, screen } from '@testing-library/react-native';

import { pressControl } from '@/test/support/pressControl';
import { renderApp } from '@/test/support/renderApp';
import { renderDocument } from '@/test/support/renderDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

let services;
beforeEach(async () => {
  services = await createTestDependencies();
});

async function typeValue(text) {
  await fireEventAsync.changeText(await screen.findByTestId('code-value-input'), text);
}

async function openFromImport() {
  renderApp(services);
  await pressControl('Import');
  await pressControl('Add a code');
}

function listStoredCodes() {
  return services.database.query(
    `SELECT title, format, value_json ->> '$' AS value
     FROM codes JOIN documents ON documents.id = document_id`,
  );
}

it('saves a typed number in the chosen format as a new document', async () => {
  await openFromImport();
  await typeValue('4012 3456 7890 12');
  await fireEventAsync.changeText(screen.getByTestId('title-input'), 'Gym card');
  await pressControl('ITF', 'radio');

  await pressControl('Save');

  await screen.findByRole('button', { name: 'Edit Pages' });
  expect(await listStoredCodes()).toEqual([
    { title: 'Gym card', format: 'itf', value: '40123456789012' },
  ]);
});

it('draws the value in the chosen format', async () => {
  await openFromImport();
  await typeValue('AB-12');

  await pressControl('Aztec', 'radio');

  expect(screen.getByTestId('code-image')).toHaveAccessibleName('Aztec code');
});

it('explains why a number with a wrong check digit is not offered as EAN-13', async () => {
  await openFromImport();

  await typeValue('4006381333932');

  expect(await screen.findByText(/The last digit doesn’t fit EAN-13/)).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'EAN-13' })).toBeNull();
});

it('asks for a value before it saves', async () => {
  await openFromImport();

  await pressControl('Save');

  expect(await screen.findByText('Enter the number or text of the code.')).toBeOnTheScreen();
});

it('asks before it discards a typed value', async () => {
  await openFromImport();
  await typeValue('4012');

  await pressControl('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('keeps the value when storage is full', async () => {
  services.pageDrawer.drawPage = () => Promise.reject(new Error('ENOSPC: No space left on device'));
  await openFromImport();
  await typeValue('4012');

  await pressControl('Save');

  expect(await screen.findByText('Not enough storage')).toBeOnTheScreen();
  expect(screen.getByTestId('code-value-input')).toHaveDisplayValue('4012');
});

describe('from the Codes tab', () => {
  it('adds the code to the document', async () => {
    await renderDocument(services, {}, 'Codes');
    await pressControl('Add a code');
    await typeValue('LOCKER12');

    await pressControl('Save');

    expect(await screen.findByTestId('code-card')).toHaveTextContent(/LOCKER12/);
  });

  it('rejects a code that the document already has', async () => {
    const codes = [{ format: 'code128', value: 'LOCKER12' }];
    await renderDocument(services, { pages: [{ codes }] }, 'Codes');
    await pressControl('Add a code');
    await typeValue('LOCKER12');

    await pressControl('Save');

    expect(await screen.findByText('This document already has this code.')).toBeOnTheScreen();
  });

  it('removes a typed code', async () => {
    const codes = [{ format: 'code128', value: 'LOCKER21', origin: 'typed' }];
    await renderDocument(services, { pages: [{ codes }] }, 'Codes');
    await pressControl('Remove this code');

    await pressControl('Remove');

    await screen.findByText('Code removed');
    expect(await listStoredCodes()).toEqual([]);
  });
});
