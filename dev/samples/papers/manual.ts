import { drawCentered, drawCode, drawRule, FONTS, GRAY, setFont, type Pdf } from './drawing';

const MANUAL_PAGE = { size: 'A5', margins: { top: 40, left: 40, right: 40, bottom: 16 } };
const BRAND_COLOR = '#7C2D12';
const BRAND_TINT = '#FFF1E3';

const CARE_STEPS = {
  'First use':
    'Wash the tank and the filter basket in warm water, then run two cups without coffee.',
  'Filling the tank': 'Lift the tank by its handle and fill it with cold water up to the MAX mark.',
  'Setting the grind':
    'Turn the collar to a lower number if the coffee runs too fast and tastes sour.',
  'Steaming milk':
    'Hold the tip of the wand just below the surface until the jug is warm to touch.',
  'Rinsing the wand':
    'Open the steam valve for three seconds, then wipe the wand with a damp cloth.',
  'Emptying the tray':
    'Pull the drip tray out when the red float shows, and rinse it under the tap.',
  'Cleaning the basket': 'Soak the basket for ten minutes and clear blocked holes with the pin.',
  Backflushing: 'Put one cleaning tablet in the blind basket and hold both cup buttons down.',
  'Changing the filter': 'Soak a new water filter for five minutes and press it into the tank.',
  'Cleaning the grinder':
    'Empty the hopper, lift out the upper burr and brush away the old grounds.',
  Descaling: 'Dissolve one sachet in a full tank and hold the steam button for five seconds.',
  Storage: 'Empty the tank, open the steam valve and keep the machine away from frost.',
};

const RECIPES = [
  ['Espresso', 36, 0],
  ['Ristretto', 22, 0],
  ['Lungo', 70, 0],
  ['Macchiato', 36, 15],
  ['Cortado', 36, 40],
  ['Piccolo', 22, 60],
  ['Flat white', 40, 110],
  ['Cappuccino', 36, 130],
  ['Latte', 36, 220],
  ['Café au lait', 70, 150],
] as const;

function drawMachine(pdf: Pdf, y: number): void {
  pdf.roundedRect(40, y, 340, 200, 12).fill(BRAND_TINT);
  pdf
    .save()
    .translate(145, y + 30)
    .fillColor(BRAND_COLOR);
  pdf.roundedRect(0, 0, 130, 40, 8).roundedRect(0, 0, 34, 140, 8).roundedRect(0, 126, 130, 14, 6);
  pdf.rect(68, 40, 28, 14).path('M58 80h48v16a24 24 0 0 1-48 0z').fill();
  pdf.circle(110, 94, 9).lineWidth(5).stroke(BRAND_COLOR);
  pdf.circle(86, 20, 6).circle(108, 20, 6).fill(BRAND_TINT).restore();
}

function addStepsPage(pdf: Pdf, heading: string, steps: string[], pageNumber: number): void {
  pdf.addPage(MANUAL_PAGE);
  setFont(pdf, FONTS.bold, 26, BRAND_COLOR).text(heading, 40, 40);
  drawMachine(pdf, 88);
  pdf.y = 312;
  for (const [index, step] of steps.entries()) {
    setFont(pdf, FONTS.regular, 14)
      .text(`${index + 1}. ${step}`, { lineGap: 4 })
      .moveDown(0.7);
  }
  drawRule(pdf, 546);
  drawCentered(setFont(pdf, FONTS.regular, 10, GRAY), `Crema One · Page ${pageNumber}`, 556);
}

export async function drawManual(pdf: Pdf): Promise<void> {
  pdf.addPage(MANUAL_PAGE);
  setFont(pdf, FONTS.bold, 36, BRAND_COLOR).text('Espresso machine', 40, 52);
  setFont(pdf, FONTS.regular, 16, GRAY).text('Crema One user manual', 40, 100);
  drawMachine(pdf, 144);
  setFont(pdf, FONTS.regular, 14).text(
    'Read these instructions before you use the machine, and keep them for later. Order spare parts at https://example.com/parts with the number below.',
    40,
    368,
    { lineGap: 4 },
  );
  await drawCode(pdf, { bcid: 'ean13', text: '2001234567893', height: 14 }, { y: 484, width: 130 });

  const carePages = Object.entries(CARE_STEPS).map(([heading, step]) => ({
    heading,
    steps: [
      'Take the portafilter out and place an empty jug on the tray.',
      step,
      'Dry every part that you removed and put it back.',
    ],
  }));
  const recipePages = RECIPES.map(([heading, coffeeMl, milkMl]) => ({
    heading,
    steps: [
      'Grind 18 g of beans into the basket and tamp them level.',
      `Lock the portafilter in and brew ${coffeeMl} ml into a warm cup.`,
      milkMl > 0
        ? `Steam ${milkMl} ml of milk and pour it slowly.`
        : 'Stir once and serve at once.',
    ],
  }));
  for (const [index, { heading, steps }] of [...carePages, ...recipePages].entries()) {
    addStepsPage(pdf, heading, steps, index + 2);
  }
}
