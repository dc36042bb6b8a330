import { formatFileSize } from '@frontbench/rules/text';
import { removeDownload } from '../../stores/downloadStore';
import { confirmAction } from '../confirmAction';
import { sumSizes } from './sumSizes';

export async function confirmDownloadRemoval(entries) {
  const subject = entries.length === 1 ? `“${entries[0].title}”` : 'your downloads';
  const isConfirmed = await confirmAction({
    title: 'Remove from this device?',
    message: `This frees ${formatFileSize(sumSizes(entries))}. You will need a connection to open ${subject} again.`,
    confirmLabel: 'Remove',
    isDestructive: true,
  });
  if (!isConfirmed) return;
  for (const entry of entries) await removeDownload(entry);
}
