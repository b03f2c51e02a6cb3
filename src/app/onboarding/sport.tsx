export { SportStep as default } from '@/components/onboarding/sport-step';
