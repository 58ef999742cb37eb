export { NewProfilePage as default } from '@/pages/profile-detail';
