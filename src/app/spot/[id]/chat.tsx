export { SpotTab as default } from '@/components/spot/spot-tab';
