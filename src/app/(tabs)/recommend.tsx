export { RecommendScreen as default } from '@/components/recommend/recommend-screen';
