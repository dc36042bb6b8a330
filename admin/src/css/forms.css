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
  align-items: center;
  gap: 8px;
  padding-left: 4px;
  color: var(--inkMuted);
}

.filter-date .input {
  width: calc(100% - 3rem);
  margin-left: auto;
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
  padding-left: 2.4rem;
}

.picker-options {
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
