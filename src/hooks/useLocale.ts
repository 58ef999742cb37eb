import type { Locale } from '@/ports/locale';

import { useApp } from './useApp';

export function useLocale(): Locale {
  return useApp().services.getLocale();
}
