import 'expo-router/entry';
import '@/features/shell/start-up';
