import type { propertyForm as english } from '../en/propertyForm';

export const propertyForm: typeof english = {};
