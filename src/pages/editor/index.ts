export { DrawerLayout } from './view/DrawerLayout';
export { EditorPage } from './view/EditorPage';
export { PanesLayout } from './view/PanesLayout';
