import { type Href, router, usePathname } from 'expo-router';

import { useIsWideLayout } from '@/theme';

export type ItemType = 'profile' | 'event';

type ItemRoutes = {
  /** The item that the detail pane shows beside the list. */
  selectedId: string | undefined;
  openItem: (id: string) => void;
  openNewItem: () => void;
  closeItem: (id: string) => void;
};

export function useItemRoutes(type: ItemType): ItemRoutes {
  const pathname = usePathname();
  const isWide = useIsWideLayout();
  const isDetailShown = isWide && pathname !== '/';
  const prefix = `/${type}/`;
  const selectedId =
    isDetailShown && pathname.startsWith(prefix) ? pathname.slice(prefix.length) : undefined;

  // Replacing runs the leave guard of the open form; `navigate` ignores a double tap.
  function openDetail(href: Href): void {
    if (isDetailShown) router.replace(href);
    else router.navigate(href);
  }

  return {
    selectedId,
    openItem(id) {
      if (id !== selectedId) openDetail({ pathname: `/${type}/[id]`, params: { id } });
    },
    openNewItem: () => openDetail(`/new-${type}`),
    closeItem(id) {
      if (id === selectedId) router.back();
    },
  };
}
