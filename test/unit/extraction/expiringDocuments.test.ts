import { extractPageValues } from '@/test/support/extraction';

const EXPIRING_DOCUMENTS = [
  {
    name: 'an American warranty',
    text: `
      LIMITED WARRANTY
      Date of purchase: March 21, 2026
      Norwood Tools warrants this product against defects in materials
      and workmanship for a period of two (2) years from the date of purchase.`,
    date: '2026-03-21',
    expiryDate: '2028-03-21',
  },
  {
    name: 'a British guarantee',
    text: `
      Guarantee Certificate
      Issued 14 May 2026
      Your dishwasher is covered until 13 May 2031.`,
    date: '2026-05-14',
    expiryDate: '2031-05-13',
  },
  {
    name: 'a German warranty',
    text: `
      Garantiekarte
      Kaufdatum: 31.08.2026
      Auf dieses Gerät gewähren wir 18 Monate Garantie.`,
    date: '2026-08-31',
    expiryDate: '2028-02-29',
  },
  {
    name: 'a French warranty',
    text: `
      CERTIFICAT DE GARANTIE
      Date d'achat : 04/05/2026
      Cet appareil est garanti 2 ans à compter de la date d'achat.`,
    date: '2026-05-04',
    expiryDate: '2028-05-04',
  },
  {
    name: 'a Spanish warranty',
    text: `
      Certificado de garantía
      Fecha de compra: 02/11/2026
      Este producto tiene una garantía de tres años.`,
    date: '2026-11-02',
    expiryDate: '2029-11-02',
  },
  {
    name: "an American driver's license",
    text: `
      OREGON DRIVER LICENSE
      4d DL 5550123
      3 DOB 04/05/1988
      4b EXP 04/05/2031
      RIVERA ALEX
      410 ALDER ST
      PORTLAND, OR 97205
      4a ISS 03/09/2023`,
    date: '2023-03-09',
    expiryDate: '2031-04-05',
  },
  {
    name: 'a British driving licence',
    text: `
      UK DRIVING LICENCE
      1. HOLLIS
      2. MARGARET ANNE
      3. 11.03.1976 UNITED KINGDOM
      4a. 19.01.2021  4c. DVLA
      4b. 18.01.2031`,
    date: '2021-01-19',
    expiryDate: '2031-01-18',
  },
  {
    name: 'a British passport',
    text: `
      PASSPORT
      Date of birth/Date de naissance (4)
      11 MAR /MARS 76
      Date of issue/Date de délivrance (7)
      02 FEB /FEV 22
      Date of expiry/Date d'expiration (9)
      02 FEB /FEV 32`,
    date: '2022-02-02',
    expiryDate: '2032-02-02',
  },
  {
    name: 'a German identity card',
    text: `
      PERSONALAUSWEIS
      LINDNER
      Geburtstag/Date of birth  Staatsangehörigkeit/Nationality
      12.08.1983  DEUTSCH
      Gültig bis/Date of expiry/Date d'expiration
      01.08.2031`,
    date: null,
    expiryDate: '2031-08-01',
  },
  {
    name: 'a French identity card',
    text: `
      CARTE NATIONALE D'IDENTITÉ
      SEXE  NATIONALITÉ  DATE DE NAISS.
      F  FRA  13 07 1990
      N° DU DOCUMENT  DATE D'EXPIR. / Expiry date
      X4RTBPFW4  11 02 2030`,
    date: null,
    expiryDate: '2030-02-11',
  },
  {
    name: 'a Spanish identity card',
    text: `
      DOCUMENTO NACIONAL DE IDENTIDAD
      SEXO  NACIONALIDAD  NACIMIENTO
      M  ESP  01 02 1980
      EMISIÓN  VALIDEZ
      02 06 2021  02 06 2031`,
    date: '2021-06-02',
    expiryDate: '2031-06-02',
  },
];

describe.each(['US', 'DE'])('on a phone in the region %s', (regionCode) => {
  it.each(EXPIRING_DOCUMENTS)('reads the dates of $name', ({ text, date, expiryDate }) => {
    expect(extractPageValues(text, { regionCode })).toMatchObject({
      date,
      amount: null,
      expiry: { date: expiryDate },
    });
  });
});
