import { fromByteArray } from 'base64-js';
import { useEffect, useRef, useState } from 'react';
import { openFileReader } from '../../api/rangeReaders';
import { getPdfViewerUrl } from '../../device/pdfViewerPage';
import { getLastPageNumber, storeLastPageNumber } from '../../stores/readingPositionStore';

const DAMAGED_MESSAGE = 'This PDF is damaged, or this device cannot show it.';
const VIEWER_LOAD_TIMEOUT_MS = 10_000;

/** The app's side of pdfViewer/page.js: it supplies the file's bytes and tracks the page's state. */
export function usePdfSession(fileUrl, size) {
  const frameRef = useRef(null);
  // Counts page loads, so that a reply meant for a crashed web view never reaches its successor.
  const loadCountRef = useRef(0);
  const [source, setSource] = useState(null);
  const [progress, setProgress] = useState(0);
  const [position, setPosition] = useState(null);
  const [passwordRequest, setPasswordRequest] = useState(null);
  const [errorMessage, setErrorMessage] = useState(null);
  // loading, timedOut or loaded.
  const [viewerStatus, setViewerStatus] = useState('loading');

  // Only an ApiError, which has a status, carries a message written for users.
  const handleError = (error) =>
    setErrorMessage(error.status === undefined ? DAMAGED_MESSAGE : error.message);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    Promise.all([
      getPdfViewerUrl(),
      openFileReader(fileUrl, { size, signal, onProgress: setProgress }),
    ]).then(
      ([viewerUrl, reader]) => signal.aborted || setSource({ viewerUrl, reader }),
      (error) => signal.aborted || handleError(error),
    );
    return () => controller.abort();
  }, [fileUrl, size]);

  // An iframe reports no failure. It stays mounted after the timeout, as it may only be slow.
  useEffect(() => {
    if (!source || viewerStatus !== 'loading') return undefined;
    const timer = setTimeout(() => setViewerStatus('timedOut'), VIEWER_LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [source, viewerStatus]);

  const postToPage = (type, fields) => frameRef.current?.postMessage({ type, ...fields });

  const messageHandlers = {
    ready() {
      loadCountRef.current += 1;
      setViewerStatus('loaded');
      setPosition(null);
      postToPage('open', { size: source.reader.size, pageNumber: getLastPageNumber(fileUrl) });
    },
    async readRange({ requestId, begin, end }) {
      const loadCount = loadCountRef.current;
      try {
        const base64 = fromByteArray(await source.reader.readRange(begin, end));
        if (loadCount === loadCountRef.current) postToPage('range', { requestId, base64 });
      } catch (error) {
        handleError(error);
      }
    },
    page({ pageNumber, pageCount }) {
      setPosition({ pageNumber, pageCount });
      storeLastPageNumber(fileUrl, pageNumber);
    },
    passwordRequired: setPasswordRequest,
    failed: () => setErrorMessage(DAMAGED_MESSAGE),
  };

  return {
    frameProps: source && {
      ref: frameRef,
      url: source.viewerUrl,
      onMessage: (message) => messageHandlers[message.type](message),
      onError: messageHandlers.failed,
    },
    progress,
    position,
    passwordRequest,
    errorMessage,
    hasViewerTimedOut: viewerStatus === 'timedOut',
    goToPage: (pageNumber) => postToPage('goToPage', { pageNumber }),
    zoomBy: (factor) => postToPage('zoom', { factor }),
    submitPassword(password) {
      setPasswordRequest(null);
      postToPage('password', { password });
    },
  };
}
