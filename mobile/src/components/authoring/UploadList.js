import UploadRow from '../files/UploadRow';
import Notice from '../Notice';
import RowGroup from '../RowGroup';

/** The files of useUploads, and the reasons why any were refused. */
export default function UploadList({ uploads }) {
  return (
    <>
      {uploads.items.length > 0 && (
        <RowGroup>
          {uploads.items.map((item) => (
            <UploadRow key={item.id} item={item} uploads={uploads} />
          ))}
        </RowGroup>
      )}
      {uploads.problems.map((problem) => (
        <Notice key={problem} tone="danger" message={problem} />
      ))}
    </>
  );
}
