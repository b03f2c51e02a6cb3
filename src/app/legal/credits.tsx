export { SourcesScreen as default } from '@/components/legal/sources-screen';
