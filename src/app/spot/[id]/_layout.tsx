export { SpotLayout as default } from '@/components/spot/spot-layout';
