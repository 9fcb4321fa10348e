export { SortingScreen as default } from '@/features/sorting/SortingScreen';
