export { RootErrorBoundary as ErrorBoundary, RootLayout as default } from '@/pages/root';

export const unstable_settings = { anchor: '(editor)' };
