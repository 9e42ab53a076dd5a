import { defineStrings } from '../defineStrings';

export const searchStrings = defineStrings({ en: {}, nl: {}, es: {} });
