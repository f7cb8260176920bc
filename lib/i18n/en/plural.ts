import { createPluralFormatter } from '../plurals';

export const formatPlural = createPluralFormatter('en');
