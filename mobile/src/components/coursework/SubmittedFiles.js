import { useNavigation } from '@react-navigation/native';
import { useDateFormat } from '../../hooks/useDateFormat';
import AppText from '../AppText';
import Button from '../Button';
import FileRow from '../files/FileRow';
import RowGroup from '../RowGroup';

/** A page that the teacher drew on opens as its marked copy, with the original beside it. */
export default function SubmittedFiles({ submission }) {
  const navigation = useNavigation();
  const { formatDateTime } = useDateFormat();

  function renderFile(file) {
    if (!file.markedUrl) return <FileRow key={file.url} file={file} />;
    return (
      <FileRow
        key={file.url}
        file={{ ...file, url: file.markedUrl }}
        subtitle="Marked by your teacher"
        action={
          <Button
            variant="text"
            isCompact
            label="Original"
            onPress={() => navigation.navigate('ImageViewer', { fileUrl: file.url })}
          />
        }
      />
    );
  }

  return (
    <>
      <RowGroup>{submission.files.map(renderFile)}</RowGroup>
      <AppText variant="caption">
        {submission.late ? 'Submitted late on' : 'Submitted on'}{' '}
        {formatDateTime(submission.submittedAt)}
      </AppText>
    </>
  );
}
