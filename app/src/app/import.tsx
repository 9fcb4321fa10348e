export { ImportRoute as default } from '@/features/import/ImportRoute';
