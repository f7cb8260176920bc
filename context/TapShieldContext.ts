import { createContext } from 'react';

/** Blocks a second tap at the position of the latest one, while it could complete a double tap. */
export const TapShieldContext = createContext<(() => void) | null>(null);
