import { IoChevronBack, IoChevronForward } from 'react-icons/io5';
import { IconButton } from '../Button';

/** The new page is read from its first row, which may lie above the window. */
function revealCardTop(button) {
  const card = button.closest('.card');
  if (card.getBoundingClientRect().top < 0) card.scrollIntoView();
}

export function Pager({ label, pageNumber, hasNextPage, onPrevious, onNext }) {
  if (pageNumber === 1 && !hasNextPage) return null;

  const createClickHandler = (changePage) => (event) => {
    changePage();
    revealCardTop(event.currentTarget);
  };
  return (
    <nav className="pager" aria-label={`Pages of ${label}`}>
      <IconButton
        label="Previous page"
        icon={IoChevronBack}
        disabled={pageNumber === 1}
        onClick={createClickHandler(onPrevious)}
      />
      <span role="status">Page {pageNumber}</span>
      <IconButton
        label="Next page"
        icon={IoChevronForward}
        disabled={!hasNextPage}
        onClick={createClickHandler(onNext)}
      />
    </nav>
  );
}
