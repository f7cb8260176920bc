import { formatSampleDate } from './dates';
import { drawCentered, drawCode, drawRule, FONTS, setFont, type Pdf } from './drawing';

interface Receipt {
  shop: string;
  address: string;
  ageInDays: number;
  purchases: [name: string, price: number][];
  note: string;
  number: string;
}

function drawAmountRow(pdf: Pdf, label: string, amount: number, y: number): void {
  pdf.text(label, 22, y).text(amount.toFixed(2), 22, y, { align: 'right' });
}

async function drawReceipt(pdf: Pdf, receipt: Receipt): Promise<void> {
  const { purchases } = receipt;
  const total = purchases.reduce((sum, [, price]) => sum + price, 0);
  const totalY = 128 + purchases.length * 22;

  pdf.addPage({ size: [260, totalY + 200], margin: 22 });
  drawCentered(setFont(pdf, FONTS.bold, 18), receipt.shop, 28);
  drawCentered(setFont(pdf, 'Courier', 11), receipt.address, 56);
  drawCentered(pdf, `Date: ${formatSampleDate(-receipt.ageInDays)}`, 72);
  drawRule(pdf, 96);
  setFont(pdf, 'Courier', 13);
  purchases.forEach(([name, price], index) => drawAmountRow(pdf, name, price, 110 + index * 22));
  drawRule(pdf, totalY - 14);
  drawAmountRow(setFont(pdf, 'Courier-Bold', 15), 'TOTAL EUR', total, totalY);
  drawAmountRow(setFont(pdf, 'Courier', 13), 'Paid by card', total, totalY + 24);
  drawCentered(setFont(pdf, 'Courier', 11), receipt.note, totalY + 60);
  const code = { bcid: 'code128', text: receipt.number, height: 12 };
  await drawCode(pdf, code, { y: totalY + 86, width: 180 });
  drawCentered(pdf, 'Keep this receipt for returns', totalY + 156);
}

export function drawHardwareReceipt(pdf: Pdf): Promise<void> {
  return drawReceipt(pdf, {
    shop: 'HARBOR HARDWARE',
    address: '12 Dock Road, Portside',
    ageInDays: 38,
    purchases: [
      ['Cordless drill', 89],
      ['Drill bits x12', 14.5],
      ['Wall plugs', 3.2],
      ['Tape measure', 7.9],
    ],
    note: 'Warranty 24 months',
    number: 'HH20481146',
  });
}

export function drawCafeReceipt(pdf: Pdf): Promise<void> {
  return drawReceipt(pdf, {
    shop: 'CAFE LUMEN',
    address: '3 Market Lane, Portside',
    ageInDays: 1,
    purchases: [
      ['Flat white x2', 8.4],
      ['Toast', 6.5],
      ['Juice', 4.1],
    ],
    note: 'Thank you',
    number: 'CL00731902',
  });
}

export function drawFuelReceipt(pdf: Pdf): Promise<void> {
  return drawReceipt(pdf, {
    shop: 'RIDGE FUEL',
    address: '210 Summit Way, Highfield',
    ageInDays: 4,
    purchases: [
      ['Unleaded 38 l', 68.75],
      ['Screen wash', 4.5],
    ],
    note: 'Drive safely',
    number: 'RF55120384',
  });
}
