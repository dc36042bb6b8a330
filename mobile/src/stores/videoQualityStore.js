import { createUserStore } from './createUserStore';

/** The data saver's choice: auto, small or audio. It carries over to the next class. */
export const useVideoQualityStore = createUserStore('videoQuality', () => ({ quality: 'auto' }));
