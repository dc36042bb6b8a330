// Delivers the chunks that were still on this device when the room page closed.
import { postToHost } from '../hostBridge.js';
import { createUploader } from './uploader.js';

const uploader = createUploader(reportPendingCount);

function reportPendingCount() {
  postToHost({ pendingCount: uploader.getPendingCount() });
}

// The host reloads a page that has posted no message.
reportPendingCount();
