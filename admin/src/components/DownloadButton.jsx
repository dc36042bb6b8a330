import { useMutation } from '@tanstack/react-query';
import { IoDownloadOutline } from 'react-icons/io5';
import { toast } from 'sonner';
import { downloadFile } from '../api/client';
import { Button } from './Button';

export function DownloadButton({ path, params, fileName, children = 'Export CSV', ...props }) {
  const download = useMutation({
    mutationFn: () => downloadFile(path, params, fileName),
    onError: (error) => toast.error(error.message),
  });
  return (
    <Button
      icon={IoDownloadOutline}
      isBusy={download.isPending}
      onClick={download.mutate}
      {...props}
    >
      {children}
    </Button>
  );
}
