import { useState } from 'react';

/** The state of a sheet that adds an item or edits one. */
export function useEditor<Item>() {
  const [item, setItem] = useState<Item>();
  const [isOpen, setIsOpen] = useState(false);

  return {
    item,
    /** Remounts the sheet's form for another item or new values, and keeps a draft otherwise. */
    formKey: JSON.stringify(item ?? null),
    isOpen,
    openEditor: (editedItem?: Item) => {
      setItem(editedItem);
      setIsOpen(true);
    },
    closeEditor: () => setIsOpen(false),
  };
}
