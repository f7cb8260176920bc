import { drawCentered, GRAY, setFont, type Pdf } from './drawing';

const CLAUSES_BY_PAGE = [
  {
    Parties:
      'This lease is made between Maple Court Properties, the Landlord, and Alex Rivera, the Tenant, for apartment 4B at 18 Maple Court.',
    Term: 'The lease begins on 1 September and runs for twelve months. It then continues from month to month unless either party gives notice.',
    Rent: 'The Tenant shall pay the monthly rent of 1,250.00 on the first day of each month. Water and heating are included.',
    Deposit:
      'The deposit is held in a separate account and returned within thirty days after the keys are handed back.',
  },
  {
    Repairs:
      'Repairs to heating, plumbing and wiring are the duty of the Landlord. The Tenant reports faults without delay at\nhttps://example.com/repairs.',
    Pets: 'One cat or small dog may be kept in the apartment. The Tenant pays for any damage that the animal causes.',
    Alterations:
      'The Tenant may hang pictures and shelves. Painting and any other alteration need written consent.',
    Entry:
      'The Landlord may enter on weekdays after giving two days of notice, and at any time in an emergency.',
  },
  {
    Notice:
      'Either party may end this lease with sixty days of written notice. The apartment is returned clean and empty, with all three keys.',
    Signatures:
      'Both parties have read this agreement and each has received a signed copy for their records.',
  },
];

export function drawLease(pdf: Pdf): void {
  let clauseNumber = 0;
  for (const [pageIndex, clauses] of CLAUSES_BY_PAGE.entries()) {
    pdf.addPage({ size: 'A5', margin: 44 });
    if (pageIndex === 0) {
      drawCentered(setFont(pdf, 'Times-Bold', 24), 'Residential Lease', 48);
      pdf.moveDown(0.6);
    }
    for (const [heading, text] of Object.entries(clauses)) {
      clauseNumber += 1;
      setFont(pdf, 'Times-Bold', 17).text(`${clauseNumber}. ${heading}`).moveDown(0.3);
      setFont(pdf, 'Times-Roman', 15).text(text, { lineGap: 4 }).moveDown(1.2);
    }
  }
  setFont(pdf, 'Times-Italic', 30, '#1E40AF').text('A. Rivera', 52, 330);
  pdf.moveTo(44, 364).lineTo(220, 364).lineWidth(0.6).stroke(GRAY);
  setFont(pdf, 'Times-Roman', 12, GRAY).text('Tenant', 44, 372);
}
