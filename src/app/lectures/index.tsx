export { LecturesScreen as default } from '@/features/lectures/lectures-screen';
