import { defineStrings } from '../defineStrings';

export const onboardingStrings = defineStrings({ en: {}, nl: {}, es: {} });
