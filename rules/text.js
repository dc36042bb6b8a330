const ORDINAL_SUFFIXES = { 1: 'st', 2: 'nd', 3: 'rd' };
const NAME_PREFIX_PATTERN = /^(.+\.|[a-z]|dr|prof|mrs?|ms|smt|shri|mohd|md|डॉ|श्री|श्रीमती)$/i;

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

/** The first name, with any titles or initials before it: "Asha", "Dr. Meera", "K S Ramesh". */
export function getGivenName(fullName) {
  const words = fullName.split(/\s+/);
  const nameIndex = words.findIndex((word) => !NAME_PREFIX_PATTERN.test(word));
  return nameIndex === -1 ? fullName : words.slice(0, nameIndex + 1).join(' ');
}
