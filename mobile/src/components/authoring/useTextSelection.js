import { useRef } from 'react';

/**
 * Tracks the selection of the text field `name`; pass it `onSelectionChange`. `editText(edit)`
 * sets the field to `edit({ before, selected, after })`, the text split at the selection.
 */
export function useTextSelection(form, name) {
  const selectionRef = useRef(null);

  function editText(edit) {
    const text = form.getValues(name);
    const { start = text.length, end = text.length } = selectionRef.current ?? {};
    const after = text.slice(end);
    const newText = edit({ before: text.slice(0, start), selected: text.slice(start, end), after });
    const cursorIndex = newText.length - after.length;
    selectionRef.current = { start: cursorIndex, end: cursorIndex };
    form.setValue(name, newText, { shouldDirty: true, shouldValidate: form.formState.isSubmitted });
  }

  return {
    onSelectionChange({ nativeEvent }) {
      selectionRef.current = nativeEvent.selection;
    },
    editText,
    insertText: (text) =>
      editText(({ before, selected, after }) => before + selected + text + after),
  };
}
