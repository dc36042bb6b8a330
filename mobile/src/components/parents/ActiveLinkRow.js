import { ROLE_LABELS } from '@frontbench/rules/roles';
import Avatar from '../Avatar';
import ListRow from '../ListRow';
import RemoveLinkButton from './RemoveLinkButton';
import RowGroup from '../RowGroup';

export default function ActiveLinkRow({ linkId, name, photoUrl, role, consequence }) {
  return (
    <RowGroup>
      <ListRow
        leading={<Avatar name={name} photoUrl={photoUrl} />}
        title={name}
        subtitle={ROLE_LABELS[role]}
        action={
          <RemoveLinkButton
            linkId={linkId}
            isCompact
            label="Unlink"
            accessibilityLabel={`Unlink ${name}`}
            question={{
              title: `Unlink ${name}?`,
              message: `${consequence} ${name} will be told.`,
              confirmLabel: 'Unlink',
            }}
          />
        }
      />
    </RowGroup>
  );
}
