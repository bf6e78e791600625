export const scanLabelsMigration = '';
