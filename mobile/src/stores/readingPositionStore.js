import { createUserStore } from './createUserStore';

const MAX_POSITIONS = 200;

/** The last page read in each recently opened PDF, most recent first. */
const useReadingPositionStore = createUserStore('readingPositions', () => ({
  positions: [],
}));

export function getLastPageNumber(fileUrl) {
  const { positions } = useReadingPositionStore.getState();
  return positions.find((position) => position.fileUrl === fileUrl)?.pageNumber ?? 1;
}

export function storeLastPageNumber(fileUrl, pageNumber) {
  useReadingPositionStore.setState(({ positions }) => {
    const otherPositions = positions.filter((position) => position.fileUrl !== fileUrl);
    return { positions: [{ fileUrl, pageNumber }, ...otherPositions].slice(0, MAX_POSITIONS) };
  });
}
