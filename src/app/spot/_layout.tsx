export { SpotStack as default } from '@/components/spot/spot-stack';
