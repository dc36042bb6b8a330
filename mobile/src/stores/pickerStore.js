import { createUserStore } from './createUserStore';

/** `recoveryTarget` names the draft that an open picker belongs to. See PhotoRecovery. */
export const usePickerStore = createUserStore('picker', () => ({ recoveryTarget: null }));
