import { strToU8, zipSync } from 'fflate';

export const FLIGHT_MESSAGE = 'M1RIVERA/ALEX         EX7K2QP LISAMSNW 0482 011Y014A0031 100';

export const BOARDING_PASS = {
  formatVersion: 1,
  organizationName: 'Northwind Air',
  description: 'Boarding pass',
  logoText: 'Northwind Air',
  webServiceURL: 'https://passes.northwind.example/',
  authenticationToken: 'vxwxd7J8AlNNFPS8k0a0FfUFtq0ewzFdc',
  relevantDate: '2027-01-11T08:00+01:00',
  backgroundColor: 'rgb(15, 76, 92)',
  foregroundColor: 'rgb(255, 255, 255)',
  labelColor: 'rgb(190, 230, 236)',
  barcodes: [
    { format: 'PKBarcodeFormatAztec', message: FLIGHT_MESSAGE, messageEncoding: 'iso-8859-1' },
  ],
  boardingPass: {
    transitType: 'PKTransitTypeAir',
    headerFields: [{ key: 'gate', label: 'GATE', value: 'B12' }],
    primaryFields: [
      { key: 'origin', label: 'Lisbon', value: 'LIS' },
      { key: 'destination', label: 'Amsterdam', value: 'AMS' },
    ],
    secondaryFields: [{ key: 'passenger', label: 'PASSENGER', value: 'Alex Rivera' }],
    auxiliaryFields: [
      { key: 'flight', label: 'FLIGHT', value: 'NW 482' },
      { key: 'boardingTime', label: 'BOARDS', value: '09:25' },
      { key: 'seat', label: 'SEAT', value: '14A' },
      { key: 'group', label: 'GROUP', value: '2' },
    ],
    backFields: [
      { key: 'bags', label: 'Baggage', value: 'One cabin bag of up to eight kilograms.' },
    ],
  },
};

/** Zips `files`, whose values are bytes or text. */
export function createZip(files: Record<string, string | Uint8Array>) {
  const entries = Object.entries(files).map(([name, content]) => [
    name,
    typeof content === 'string' ? strToU8(content) : content,
  ]);
  return zipSync(Object.fromEntries(entries));
}

/** Returns an unsigned `.pkpass`. `pass` is the object of `pass.json`, or its text or bytes. */
export function createPkpass(pass: object | string = BOARDING_PASS, files = {}) {
  const isRaw = typeof pass === 'string' || ArrayBuffer.isView(pass);
  return createZip({
    'pass.json': isRaw ? (pass as string | Uint8Array) : JSON.stringify(pass),
    ...files,
  });
}

export function createPkpasses(passes: object[]) {
  return createZip(
    Object.fromEntries(passes.map((pass, index) => [`${index}.pkpass`, createPkpass(pass)])),
  );
}

/** Returns the object of a `pass.json` in `style`. */
export function buildPass(style: string, structure = {}, fields = {}) {
  return {
    organizationName: 'Harbor Club',
    description: 'Harbor pass',
    [style]: structure,
    ...fields,
  };
}
