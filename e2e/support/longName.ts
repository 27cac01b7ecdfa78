/** A child's name of 60 characters in all. */
export const LONG_NAME = { firstName: 'Alexandria-Josephine Marguerite', lastName: 'Featherstonehaugh-Montgomery' };
