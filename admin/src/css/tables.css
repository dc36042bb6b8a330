.table-frame {
  position: relative;
  container-type: inline-size;
  margin: 0 calc(-1 * var(--cardPadding, 0px));
  overflow-x: auto;
}

table {
  width: 100%;
  border-collapse: collapse;
}

th,
td {
  padding: 11px 10px;
  text-align: left;
}

th {
  padding-block: 6px;
  color: var(--inkMuted);
  font-size: 0.8125rem;
  font-weight: 600;
  white-space: nowrap;
}

td > div {
  max-width: 52cqw;
}

tr > :first-child {
  padding-left: var(--cardPadding, 0);
}

tr > :last-child {
  padding-right: var(--cardPadding, 0);
}

tbody tr {
  border-top: 1px solid var(--border);
}

[data-kind='number'] {
  font-variant-numeric: tabular-nums;
  text-align: right;
  white-space: nowrap;
}

td[data-kind='actions'] {
  padding-block: 0;
}

td[data-kind='actions'] > div {
  display: flex;
  justify-content: flex-end;
  max-width: none;
  margin-right: -12px;
}

/* Extends a link's touch target to 44 px without changing the row's height. */
td a:not(.button) {
  display: inline-block;
  margin-block: -11px;
  padding-block: 11px;
  baseline-source: first;
}

/* Keeps one long name from squeezing the other columns of every row. */
td .person-link {
  max-width: max(9rem, 26cqw);
}

@container (width < 28rem) {
  .table-frame:first-child tr:first-child {
    padding-top: 0;
    border-top: 0;
  }

  table:has(th:nth-child(3)) {
    &,
    tbody,
    tr {
      display: block;
    }

    thead {
      display: none;
    }

    tr {
      padding: 10px var(--cardPadding, 0);
    }

    td {
      display: flex;
      flex-wrap: wrap;
      align-items: baseline;
      gap: 0 16px;
      padding: 2px 0;
    }

    /* A value that does not fit beside its label moves below it. */
    td > div {
      flex: 1 1 4rem;
      max-width: 100%;
    }

    td a:not(.button) {
      max-width: 100%;
    }

    td .actions {
      justify-content: flex-end;
    }

    td:not(:first-child) {
      text-align: right;
    }

    /* Links on adjacent lines must not overlap. */
    td:not(:first-child) a:not(.button) {
      margin-block: 0;
      padding-block: 2px;
    }

    td:not(:first-child, [data-kind='actions'])::before {
      content: attr(data-label);
      color: var(--inkMuted);
      font-size: 0.8125rem;
    }

    td[data-kind='actions'] > div {
      flex: 1;
      flex-wrap: wrap;
      max-width: none;
      margin-bottom: -8px;
    }
  }
}

.pager {
  display: flex;
  align-items: center;
  justify-content: flex-end;
  gap: 4px;
  margin: -8px;
  color: var(--board);
}

/* A phone with large text has no room even for two columns. */
@container (width < 14rem) {
  table:not(:has(th:nth-child(3))) {
    thead {
      display: none;
    }

    td {
      display: block;
      padding: 4px var(--cardPadding, 0);
    }

    td > div {
      max-width: none;
    }
  }

  td :is(time, .badge) {
    white-space: normal;
  }
}
