export { DisclaimerStep as default } from '@/components/onboarding/disclaimer-step';
