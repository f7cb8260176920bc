import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

import { Button } from '@/components/Button';
import { formatCalendarDate, formatMoney } from '@/lib/i18n/values';
import { pressControl } from '@/test/support/pressControl';
import { renderDocument } from '@/test/support/renderDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

const RECEIPT_TEXT = 'Harbor Hardware\nReceipt\n21 March 2026\nTotal  €114.60\nWarranty 24 months';

let services;

const getAmountLabel = (thousandths, currency) =>
  `Amount, ${formatMoney({ thousandths, currency })}`;
const findButton = (name) => screen.findByRole('button', { name });

async function renderReceipt() {
  await renderDocument(services, { pages: [{ text: RECEIPT_TEXT }] }, 'Info');
  await screen.findByText('Read from the page');
}

async function typeAmount(text) {
  await pressControl(/^Amount,/);
  await fireEventAsync.changeText(await screen.findByLabelText('Total'), text);
}

beforeEach(async () => {
  services = await createTestDependencies();
});

it('shows what was read, with the wording of the expiry', async () => {
  await renderReceipt();

  expect(await findButton(`Date, ${formatCalendarDate('2026-03-21')}`)).toBeOnTheScreen();
  expect(await findButton(getAmountLabel(114_600, 'EUR'))).toBeOnTheScreen();
  expect(await findButton(`Expires, ${formatCalendarDate('2028-03-21')}`)).toBeOnTheScreen();
  expect(screen.getByText('“Warranty 24 months”')).toBeOnTheScreen();
});

describe('a date', () => {
  it('is saved from the dialog', async () => {
    services.datePicker.pickDate.mockResolvedValue('2026-04-02');
    await renderReceipt();
    await pressControl(/^Date,/);

    await pressControl('Choose a date');

    expect(await findButton(`Date, ${formatCalendarDate('2026-04-02')}`)).toBeOnTheScreen();
  });

  it('is saved from the inline calendar', async () => {
    const Calendar = ({ onChange }) => (
      <Button label="2 April" onPress={() => onChange('2026-04-02')} />
    );
    services.datePicker = { kind: 'inline', Calendar };
    await renderReceipt();
    await pressControl(/^Date,/);
    await pressControl('2 April');

    await pressControl('Save');

    expect(await findButton(`Date, ${formatCalendarDate('2026-04-02')}`)).toBeOnTheScreen();
  });

  it('can be cleared', async () => {
    await renderReceipt();
    await pressControl(/^Expires,/);

    await pressControl('Clear expiry date');

    expect(await screen.findByText('Cleared by you')).toBeOnTheScreen();
  });
});

describe('the amount', () => {
  it('uses the currency of a typed symbol', async () => {
    await renderReceipt();
    await typeAmount('£1.249,50');

    await pressControl('Save');

    expect(await findButton(getAmountLabel(1_249_500, 'GBP'))).toBeOnTheScreen();
  });

  it('accepts another currency by its code', async () => {
    await renderReceipt();
    await typeAmount('20');
    await pressControl('Other…', 'radio');
    await fireEventAsync.changeText(screen.getByLabelText('Currency code'), 'chf');

    await pressControl('Save');

    expect(await findButton(getAmountLabel(20_000, 'CHF'))).toBeOnTheScreen();
  });

  it('explains text that is not an amount', async () => {
    await renderReceipt();
    await typeAmount('twelve');

    await pressControl('Save');

    expect(await screen.findByText(/^Enter an amount/)).toBeOnTheScreen();
  });

  it('asks before typed text is discarded', async () => {
    await renderReceipt();
    await typeAmount('20');

    await pressControl('Cancel');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('keeps the typed text when storage is full', async () => {
    await renderReceipt();
    await typeAmount('20');
    jest.spyOn(services.sqlDriver, 'run').mockRejectedValue(new Error('database or disk is full'));

    await pressControl('Save');

    expect(await screen.findByText('Not enough storage')).toBeOnTheScreen();
    expect(screen.getByLabelText('Total')).toHaveDisplayValue('20');
  });

  it('can be read from the page again', async () => {
    await renderReceipt();
    await typeAmount('20');
    await pressControl('Save');
    await pressControl(getAmountLabel(20_000, 'EUR'));

    await pressControl('Read from the page again');

    expect(await findButton(getAmountLabel(114_600, 'EUR'))).toBeOnTheScreen();
  });

  it('is saved without losing an unsaved title', async () => {
    await renderReceipt();
    fireEvent.changeText(screen.getByTestId('title-input'), 'Drill');
    await typeAmount('20');

    await pressControl('Save');

    await findButton(getAmountLabel(20_000, 'EUR'));
    expect(screen.getByTestId('title-input')).toHaveDisplayValue('Drill');
    expect(await findButton('Save changes')).toBeOnTheScreen();
  });
});
