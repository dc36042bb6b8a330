import IconButton from '../IconButton';
import Notice from '../Notice';
import RowGroup from '../RowGroup';
import UploadRow from './UploadRow';

/** The items of `uploads` (from useUploads), and the reason for each refused file. */
export default function UploadList({ uploads }) {
  function renderRow(item, index) {
    const moveButton = index > 0 && (
      <IconButton
        icon="arrow-up"
        label={`Move ${item.name} up`}
        onPress={() => uploads.moveItem(index, index - 1)}
      />
    );
    return <UploadRow key={item.id} item={item} uploads={uploads} extraAction={moveButton} />;
  }

  return (
    <>
      {uploads.items.length > 0 && <RowGroup>{uploads.items.map(renderRow)}</RowGroup>}
      {uploads.problems.map((problem, index) => (
        <Notice key={index} tone="danger" message={problem} />
      ))}
    </>
  );
}
