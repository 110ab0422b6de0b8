export const OPERATOR_DOC_TYPES = ['license', 'safetyTraining', 'idCard'] as const;
