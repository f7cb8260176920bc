/** Alex Rivera's flight NW 482 from LIS to AMS on day 73 of the year, in seat 14A. */
export const BOARDING_PASS = 'M1RIVERA/ALEX         EX7K2QP LISAMSNW 0482 073Y014A0042 100';
