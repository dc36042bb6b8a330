import { useState } from 'react';
import { Button } from '../Button';

/** A Button that opens the dialog returned by `renderDialog(onClose)`. */
export function DialogButton({ renderDialog, ...buttonProps }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button aria-haspopup="dialog" onClick={() => setIsOpen(true)} {...buttonProps} />
      {isOpen && renderDialog(() => setIsOpen(false))}
    </>
  );
}
