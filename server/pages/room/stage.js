const picture = document.querySelector('#picture');
const status = document.querySelector('#status');
const soundButton = document.querySelector('#enable-sound');
const streams = { local: null, remote: null };

function describeStatus(state) {
  if (state.connection === 'closed') return { icon: 'camera-off', title: state.refusal.message };
  if (state.isPresenting) return null;
  if (state.connection === 'connecting') return { icon: 'signal', title: 'Connecting…' };
  if (state.connection === 'reconnecting') {
    const detail = 'If this lasts, try another network.';
    return { icon: 'signal', title: 'Restoring the video…', detail };
  }
  if (!state.isTeacherLive) return { icon: 'person', title: 'Waiting for the teacher' };
  if (state.quality === 'audio') {
    const detail =
      state.preferredQuality === 'audio'
        ? 'The picture is off to save data.'
        : 'The picture returns when your network improves.';
    return { icon: 'sound', title: 'Sound only', detail };
  }
  return state.hasPicture ? null : { icon: 'signal', title: 'Loading the picture…' };
}

export function renderStage(state) {
  const description = describeStatus(state);
  status.hidden = !description;
  if (description) {
    for (const icon of status.querySelectorAll('use')) {
      icon.toggleAttribute('hidden', icon.dataset.icon !== description.icon);
    }
    status.querySelector('.status-title').textContent = description.title;
    status.querySelector('.status-detail').textContent = description.detail;
  }

  const stream = state.isPresenting ? streams.local : streams.remote;
  if (picture.srcObject !== stream) picture.srcObject = stream;
  picture.hidden = state.isPresenting && state.source === 'board';
  document.querySelector('#board').hidden = !picture.hidden;
  document.querySelector('#uplink-warning').hidden = !(state.isPresenting && state.isUplinkDown);
  // Browsers allow a page that is capturing to play without a tap.
  if (state.microphone === 'on') enableSound();
}

/** Sets the 'local' or 'remote' video, which the next renderStage() call shows if it applies. */
export function setPictureTrack(origin, track) {
  streams[origin] = new MediaStream([track]);
}

export function waitForPictureFrame() {
  return new Promise((resolve) => picture.requestVideoFrameCallback(resolve));
}

function playAudio(audio) {
  audio.play().catch((error) => {
    if (error.name === 'NotAllowedError') soundButton.hidden = false;
  });
}

/** Each voice has its own element: a video element stays silent until it has a picture. */
export function setAudioTracks(teacherTrack, studentTracks) {
  for (const audio of document.querySelectorAll('audio')) {
    audio.srcObject = null;
    audio.remove();
  }
  for (const track of [teacherTrack, ...studentTracks]) {
    const audio = document.body.appendChild(new Audio());
    audio.dataset.voice = track === teacherTrack ? 'teacher' : 'students';
    audio.srcObject = new MediaStream([track]);
    playAudio(audio);
  }
}

function enableSound() {
  soundButton.hidden = true;
  document.querySelectorAll('audio').forEach(playAudio);
}

soundButton.addEventListener('click', enableSound);
