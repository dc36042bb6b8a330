import { useState } from 'react';
import ActionSheet from './ActionSheet';
import IconButton from './IconButton';

/** An overflow button that opens an ActionSheet. */
export default function ActionMenu({ title, actions, isOnDark }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="ellipsis-vertical"
        label={`Options for ${title}`}
        isOnDark={isOnDark}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ActionSheet title={title} actions={actions} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
