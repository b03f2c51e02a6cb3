export { MainTabs as default } from '@/components/app/main-tabs';
