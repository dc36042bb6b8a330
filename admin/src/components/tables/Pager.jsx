import { IoChevronBack, IoChevronForward } from 'react-icons/io5';
import { IconButton } from '../Button';

export function Pager({ label, pageNumber, hasNextPage, onPrevious, onNext }) {
  if (pageNumber === 1 && !hasNextPage) return null;
  return (
    <nav className="pager" aria-label={`Pages of ${label}`}>
      <IconButton
        label="Previous page"
        icon={IoChevronBack}
        disabled={pageNumber === 1}
        onClick={onPrevious}
      />
      <span role="status">Page {pageNumber}</span>
      <IconButton
        label="Next page"
        icon={IoChevronForward}
        disabled={!hasNextPage}
        onClick={onNext}
      />
    </nav>
  );
}
