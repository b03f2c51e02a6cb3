export { MySpotsScreen as default } from '@/components/home/my-spots-screen';
