export { CreditsScreen as default } from '@/components/legal/credits-screen';
