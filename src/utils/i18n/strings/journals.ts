import { defineStrings } from '../defineStrings';

export const journalsStrings = defineStrings({ en: {}, nl: {}, es: {} });
