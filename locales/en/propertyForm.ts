export const propertyForm = {};
