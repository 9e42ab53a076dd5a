import { defineStrings } from '../defineStrings';

export const filtersStrings = defineStrings({ en: {}, nl: {}, es: {} });
