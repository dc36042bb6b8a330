import { useRef } from 'react';
import { Button } from './Button';

/** A Button that opens the browser's file chooser and passes the chosen file to `onSelect`. */
export function FileButton({ label, accept, onSelect, ...buttonProps }) {
  const inputRef = useRef(null);

  function handleChange({ target }) {
    const [file] = target.files;
    // Clearing the value lets the same file be chosen again after it is corrected.
    target.value = '';
    if (file) onSelect(file);
  }

  return (
    <>
      <Button onClick={() => inputRef.current.click()} {...buttonProps}>
        {label}
      </Button>
      <input
        ref={inputRef}
        type="file"
        hidden
        aria-label={label}
        accept={accept}
        onChange={handleChange}
      />
    </>
  );
}
