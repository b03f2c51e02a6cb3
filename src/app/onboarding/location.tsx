export { LocationStep as default } from '@/components/onboarding/location-step';
