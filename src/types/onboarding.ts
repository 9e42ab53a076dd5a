export const ONBOARDING_STEPS = ['language', 'choices', 'notifications'] as const;
export type OnboardingStep = (typeof ONBOARDING_STEPS)[number];
