export { BlockedUsersScreen as default } from '@/components/chat/blocked-users-screen';
