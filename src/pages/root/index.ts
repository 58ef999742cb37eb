export { RootErrorBoundary } from './view/RootErrorBoundary';
export { RootLayout } from './view/RootLayout';
