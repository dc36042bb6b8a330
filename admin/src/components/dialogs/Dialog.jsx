import { useId, useLayoutEffect, useRef } from 'react';
import { createPortal } from 'react-dom';
import '../../css/dialogs.css';

/** A modal that is open while mounted. The browser traps the focus and restores it on close. */
export function Dialog({ title, description, onClose, children }) {
  const dialogRef = useRef(null);
  const titleId = useId();
  const descriptionId = useId();

  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog.showModal();
    return () => dialog.close();
  }, []);

  function requestClose(event) {
    event.preventDefault();
    event.stopPropagation();
    onClose();
  }

  // Escape is handled on keydown because Chromium ignores preventDefault on a repeated cancel.
  return createPortal(
    <dialog
      ref={dialogRef}
      aria-labelledby={titleId}
      aria-describedby={description ? descriptionId : undefined}
      onKeyDown={(event) => event.key === 'Escape' && requestClose(event)}
      onCancel={(event) => event.target === event.currentTarget && requestClose(event)}
    >
      <div>
        <h2 id={titleId}>{title}</h2>
        {description && (
          <p id={descriptionId} className="muted">
            {description}
          </p>
        )}
      </div>
      {children}
    </dialog>,
    document.body,
  );
}
