// The video surface of the app's recording player. The controls are in the app.
import { listenToHost, postToHost } from '../hostBridge.js';

const STATUS_EVENTS = ['timeupdate', 'play', 'pause', 'waiting', 'canplay', 'seeking', 'seeked'];
const video = document.querySelector('video');
let requestedSeek;

function postStatus() {
  // Until the metadata loads, currentTime is not the position that playback will start from.
  if (video.readyState < video.HAVE_METADATA) return;
  postToHost({
    type: 'status',
    seekId: requestedSeek.seekId,
    seconds: video.currentTime,
    isPlaying: !video.paused,
    isBuffering: !video.paused && video.readyState < video.HAVE_FUTURE_DATA,
  });
}

const commands = {
  load({ url, seconds, seekId, rate, isPlaying }) {
    video.src = url;
    requestedSeek = { seconds, seekId };
    commands.setRate({ rate });
    if (isPlaying) commands.play();
  },
  // The autoplay policy can refuse. The video then stays paused until it is tapped.
  play: () => video.play().catch(postStatus),
  pause: () => video.pause(),
  seek({ seconds, seekId }) {
    requestedSeek = { seconds, seekId };
    video.currentTime = seconds;
  },
  setRate({ rate }) {
    video.playbackRate = rate;
  },
};

for (const eventName of STATUS_EVENTS) video.addEventListener(eventName, postStatus);
video.addEventListener('loadedmetadata', () => commands.seek(requestedSeek));
video.addEventListener('loadeddata', () => video.classList.add('is-loaded'));
video.addEventListener('error', () => postToHost({ type: 'error' }));
video.addEventListener('contextmenu', (event) => event.preventDefault());
video.addEventListener('click', () => (video.paused ? commands.play() : commands.pause()));

listenToHost((message) => commands[message.type]?.(message));
postToHost({ type: 'ready' });
