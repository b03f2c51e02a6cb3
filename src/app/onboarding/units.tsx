export { UnitsStep as default } from '@/components/onboarding/units-step';
