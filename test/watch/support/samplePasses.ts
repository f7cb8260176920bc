import { SAMPLE_CODE } from './phoneMessages';

export const OUTWARD_PASS = {
  heading: 'NW 482',
  title: 'LIS to AMS',
  route: { origin: 'LIS', destination: 'AMS', transitType: 'air' },
  date: '2027-01-11',
  time: '09:25',
  passenger: 'Alex Rivera',
  gate: 'B12',
  seat: '14A',
};
export const RETURN_PASS = {
  ...OUTWARD_PASS,
  title: 'AMS to LIS',
  route: { origin: 'AMS', destination: 'LIS', transitType: 'air' },
  date: '2027-01-17',
  time: null,
  gate: null,
};
export const LINK_CODE = {
  ...SAMPLE_CODE,
  value: 'HTTPS://example.com/offer',
  label: 'example.com',
};

export const createCode = (...passes) => ({ ...SAMPLE_CODE, passes });
export const getTime = (date: string, hour: number) => ({ date, minuteOfDay: hour * 60 });
