import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useApiQuery } from '../../api/hooks';
import { QueryState } from '../QueryState';
import { FieldMessage, useFieldError } from './Field';
import { SearchBox } from './SearchBox';

/**
 * Chooses from the searchable list at `path`. The field's value is an id, or an array of ids if
 * its default value is an array. `describeItem(item)` returns `{ title, detail? }`.
 * Items in `includedIds` are shown as already added.
 */
export function PickerField({
  name,
  label,
  searchLabel,
  path,
  params,
  describeItem,
  emptyMessage,
  includedIds = [],
}) {
  const { field } = useController({ name });
  const [search, setSearch] = useState('');
  const query = useApiQuery(path, {
    params: { ...params, search },
    placeholderData: keepPreviousData,
  });
  const isMultiple = Array.isArray(field.value);
  const selectedIds = [field.value].flat();
  // Names the choice, which a later search can remove from the list.
  const [chosenItem, setChosenItem] = useState(null);
  const hint = isMultiple
    ? `${selectedIds.length} selected`
    : chosenItem?.id === field.value && `Selected: ${describeItem(chosenItem).title}`;

  function handleChange({ target: { value: id, checked } }) {
    setChosenItem(query.data.items.find((item) => item.id === id));
    if (!isMultiple) field.onChange(id);
    else if (checked) field.onChange([...selectedIds, id]);
    else field.onChange(selectedIds.filter((selectedId) => selectedId !== id));
  }

  function renderOption(item, index) {
    const { title, detail } = describeItem(item);
    const isIncluded = includedIds.includes(item.id);
    return (
      <label key={item.id} className="picker-option">
        <input
          ref={index === 0 ? field.ref : undefined}
          type={isMultiple ? 'checkbox' : 'radio'}
          name={name}
          value={item.id}
          checked={selectedIds.includes(item.id)}
          disabled={isIncluded}
          onChange={handleChange}
        />
        <span>{title}</span> <span className="detail">{isIncluded ? 'Already added' : detail}</span>
      </label>
    );
  }

  return (
    <fieldset className="field">
      <legend>{label}</legend>
      <SearchBox label={searchLabel} value={search} onChange={setSearch} />
      <div className="picker-options">
        <QueryState query={query}>
          {({ items, nextCursor }) => (
            <>
              {items.map(renderOption)}
              {items.length === 0 && (
                <p className="detail">{search ? 'Nothing matches this search.' : emptyMessage}</p>
              )}
              {nextCursor && <p className="detail">Search to see the rest.</p>}
            </>
          )}
        </QueryState>
      </div>
      <FieldMessage error={useFieldError(name)} hint={hint} />
    </fieldset>
  );
}
