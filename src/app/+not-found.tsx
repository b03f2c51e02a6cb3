export { UnknownLinkScreen as default } from '@/components/app/unknown-link-screen';
