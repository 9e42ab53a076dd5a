import { defineStrings } from '../defineStrings';

export const articleStrings = defineStrings({ en: {}, nl: {}, es: {} });
