export { EditProfilePage as default } from '@/pages/profile-detail';
