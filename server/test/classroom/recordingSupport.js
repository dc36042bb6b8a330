import { createSlideVideo, encodeSlide } from '../../../dev/demo/slideVideo.js';

export async function createVideo(seconds) {
  return createSlideVideo({ slides: [await encodeSlide('Torque', 'τ = r × F')], seconds });
}

export function splitIntoChunks(buffer, chunkCount) {
  const size = Math.ceil(buffer.length / chunkCount);
  return Array.from({ length: chunkCount }, (_, index) =>
    buffer.subarray(index * size, (index + 1) * size),
  );
}

/** Uploads as the recorder page does, to the `recorder` of a join reply. Resolves to the status. */
export async function putChunk(server, recorder, { segmentId, chunkIndex, data, ageMs = 0 }) {
  const url = `${server.url}${recorder.uploadPath}/${segmentId}/${chunkIndex}?ageMs=${ageMs}`;
  const headers = {
    'Content-Type': 'application/octet-stream',
    'Recorder-Ticket': recorder.ticket,
  };
  const response = await fetch(url, { method: 'PUT', headers, body: data });
  await response.arrayBuffer();
  return response.status;
}

export function postVideo(teacher, session, video) {
  return teacher.api.post(`/sessions/${session.id}/recording`).attach('file', video, 'class.webm');
}
