export { InfoScreen as default } from '@/components/details/info-screen';
