export { SetupScreen as default } from '@/components/enzymes/SetupScreen';
