export const RECOGNITION_INDEXES = '';
