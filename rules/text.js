const ORDINAL_SUFFIXES = { 1: 'st', 2: 'nd', 3: 'rd' };

/** "1 student", "2 students" */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** "1st", "12th", "23rd" */
export function formatOrdinal(number) {
  const isTeen = Math.floor(number / 10) % 10 === 1;
  const suffix = isTeen ? 'th' : (ORDINAL_SUFFIXES[number % 10] ?? 'th');
  return `${number}${suffix}`;
}

/** "820 KB", "4.2 MB" */
export function formatFileSize(byteCount) {
  const kilobytes = byteCount / 1024;
  return kilobytes < 1000 ? `${Math.ceil(kilobytes)} KB` : `${(kilobytes / 1024).toFixed(1)} MB`;
}

/** "5:00", "1:02:09" */
export function formatClockDuration(totalSeconds) {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = String(Math.floor(totalSeconds) % 60).padStart(2, '0');
  if (hours === 0) return `${minutes}:${seconds}`;
  return `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`;
}

/** Joins the truthy `parts` with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

export function getGivenName(fullName) {
  return fullName.split(/\s/)[0];
}
