export { EditProfilePage } from './view/EditProfilePage';
export { NewProfilePage } from './view/NewProfilePage';
