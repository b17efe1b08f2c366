import { useState } from 'react';

/** Holds whether one sheet is open. Spread `props` on the sheet and call `open` to show it. */
export function useSheet() {
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  return { open: () => setIsOpen(true), close, props: { isOpen, onClose: close } };
}
