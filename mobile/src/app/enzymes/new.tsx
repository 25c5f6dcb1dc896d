export { AddEnzymeScreen as default } from '@/components/enzymes/AddEnzymeScreen';
