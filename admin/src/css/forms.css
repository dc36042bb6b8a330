.form,
.field {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

.field {
  gap: 6px;
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

.field > label,
.field > legend {
  font-size: 0.875rem;
  font-weight: 600;
}

.field > legend {
  padding: 0 0 6px;
}

.field-row {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 11rem), 1fr));
  gap: 16px;
}

.field-error {
  color: var(--danger);
  font-size: 0.8125rem;
}

.input {
  width: 100%;
  min-height: 44px;
  padding: 9px 12px;
  border: 1px solid var(--inputBorder);
  border-radius: 12px;
  background: var(--white);
  color: var(--ink);
  outline-offset: -1px;
  text-overflow: ellipsis;
}

/* The browser's own arrow ignores padding and touches the border. */
select.input {
  padding-right: 2rem;
  appearance: none;
  background:
    linear-gradient(45deg, var(--transparent) 50%, var(--inkMuted) 50%) right 1.25rem center,
    linear-gradient(-45deg, var(--transparent) 50%, var(--inkMuted) 50%) right 0.875rem center,
    var(--white);
  background-size: 0.375rem 0.375rem;
  background-repeat: no-repeat;
}

textarea.input {
  resize: vertical;
}

.input::placeholder {
  color: var(--inkMuted);
}

.input[aria-invalid='true'] {
  --focusColor: var(--danger);
  border-color: var(--danger);
}

.form-actions {
  display: flex;
  flex-wrap: wrap;
  justify-content: flex-end;
  gap: 8px;
  margin-top: 4px;
}

.filter-bar {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.filter-bar > .input {
  flex: 1 1 8rem;
  max-width: 20rem;
}

.filter-bar > .search-box {
  flex: 6 1 16rem;
}

.filter-date {
  display: flex;
  flex: 0 1 20rem;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 8px;
  min-width: 0;
  color: var(--inkMuted);
}

.filter-date span {
  min-width: 2.5rem;
  text-align: right;
}

.filter-date .input {
  flex: 1 1 9rem;
  min-width: 0;
}

.search-box {
  position: relative;
}

.search-box svg {
  position: absolute;
  top: 50%;
  left: 14px;
  color: var(--inkMuted);
  translate: 0 -50%;
}

.search-box .input {
  padding-left: calc(1em + 22px);
}

.picker-options {
  container-type: inline-size;
  height: 13rem;
  overflow-y: auto;
  border: 1px solid var(--border);
  border-radius: 12px;
}

.picker-options > p {
  padding: 12px;
}

.picker-option {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
  padding: 4px 12px;
  cursor: pointer;
  overflow-wrap: anywhere;
}

.picker-option:hover,
.picker-option:has(:checked) {
  background: var(--selected);
}

.picker-option:has(:disabled) {
  color: var(--inkMuted);
  pointer-events: none;
}

.picker-option input {
  flex: none;
  width: 18px;
  height: 18px;
  margin: 0;
  accent-color: var(--boardLight);
}

.picker-option .detail {
  flex: none;
  max-width: 50%;
  margin-left: auto;
  text-align: right;
}

@container (width < 14rem) {
  .picker-option {
    display: grid;
    grid-template-columns: auto 1fr;
    row-gap: 0;
  }

  .picker-option .detail {
    grid-column: 2;
    max-width: none;
    margin: 0;
    text-align: left;
  }
}
