import { useState } from 'react';

type ItemMenu = {
  /** Outlives `isOpen`, because a menu opens its dialogs after its sheet has closed. */
  itemId: string;
  isOpen: boolean;
  openMenu: (itemId: string) => void;
  closeMenu: () => void;
};

export function useItemMenu(): ItemMenu {
  const [menu, setMenu] = useState({ itemId: '', isOpen: false });
  return {
    ...menu,
    openMenu: (itemId) => setMenu({ itemId, isOpen: true }),
    closeMenu: () => setMenu(({ itemId }) => ({ itemId, isOpen: false })),
  };
}
