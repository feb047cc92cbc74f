import { useImperativeHandle, useState } from 'react';

/** The library's own mock renders the content of a closed sheet and never calls `onDismiss`. */
export function MockBottomSheetModal({ ref, handleComponent: Handle, onDismiss, children }) {
  const [isPresented, setIsPresented] = useState(false);

  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss() {
      setIsPresented(false);
      onDismiss();
    },
  }));

  if (!isPresented) return null;
  return (
    <>
      <Handle />
      {children}
    </>
  );
}
