export { NotFound as default } from '@/ui/WithAddress';
