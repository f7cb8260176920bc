import { createPluralFormatter } from '../plurals';

export const formatPlural = createPluralFormatter('es');
