import { drawCentered, drawCode, drawRule, FONTS, setFont, type Pdf } from './drawing';

const PURCHASES = [
  ['Cordless drill', 89],
  ['Drill bits x12', 14.5],
  ['Wall plugs', 3.2],
  ['Tape measure', 7.9],
] as const;

function drawAmountRow(pdf: Pdf, label: string, amount: number, y: number): void {
  pdf.text(label, 22, y).text(amount.toFixed(2), 22, y, { align: 'right' });
}

export async function drawReceipt(pdf: Pdf): Promise<void> {
  const total = PURCHASES.reduce((sum, [, price]) => sum + price, 0);

  pdf.addPage({ size: [260, 400], margin: 22 });
  drawCentered(setFont(pdf, FONTS.bold, 18), 'HARBOR HARDWARE', 28);
  drawCentered(setFont(pdf, 'Courier', 11), '12 Dock Road, Portside', 56);
  drawRule(pdf, 82);
  setFont(pdf, 'Courier', 13);
  PURCHASES.forEach(([name, price], index) => drawAmountRow(pdf, name, price, 96 + index * 22));
  drawRule(pdf, 188);
  drawAmountRow(setFont(pdf, 'Courier-Bold', 15), 'TOTAL', total, 202);
  drawAmountRow(setFont(pdf, 'Courier', 13), 'Paid by card', total, 226);
  drawCentered(setFont(pdf, 'Courier', 11), 'Warranty 24 months', 262);
  await drawCode(pdf, { bcid: 'code128', text: 'HH20481146', height: 12 }, { y: 288, width: 180 });
  drawCentered(pdf, 'Keep this receipt for returns', 358);
}
