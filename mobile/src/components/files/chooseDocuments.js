import { pickDocuments } from '../../device/documentPicker';
import { showErrorToast } from '../toasts';

/** Like pickDocuments, but reports a failure to the user and resolves to no files. */
export async function chooseDocuments(options) {
  try {
    return await pickDocuments(options);
  } catch {
    showErrorToast('Could not open that file. Try again, or choose another.');
    return [];
  }
}
