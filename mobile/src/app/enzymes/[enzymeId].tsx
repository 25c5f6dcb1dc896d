export { EditEnzymeScreen as default } from '@/components/enzymes/EditEnzymeScreen';
