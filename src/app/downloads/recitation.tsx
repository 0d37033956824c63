export { RecitationDownloadsScreen as default } from '@/features/recitation/downloads-screen';
