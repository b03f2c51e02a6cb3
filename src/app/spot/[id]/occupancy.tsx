export { OccupancyScreen as default } from '@/components/occupancy/occupancy-screen';
