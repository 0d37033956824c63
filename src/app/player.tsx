export { PlayerScreen as default } from '@/features/shell/player-screen';
