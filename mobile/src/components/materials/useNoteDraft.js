import { pick } from 'es-toolkit/object';
import { useEffect } from 'react';
import { createUserStore, useIsHydrated } from '../../stores/createUserStore';

const TEXT_FIELDS = ['title', 'chapter', 'body'];

const useNoteDraftStore = createUserStore('noteDrafts', () => ({}));

/**
 * Stores a note's text while its form is open, and restores it if the app was killed meanwhile, as
 * Android may do behind the camera. Does nothing for a null `draftKey`.
 */
export function useNoteDraft({ watch, setValue }, draftKey) {
  const isHydrated = useIsHydrated(useNoteDraftStore);
  useEffect(() => {
    if (!isHydrated || !draftKey) return undefined;
    const storeDraft = (draft) => useNoteDraftStore.setState({ [draftKey]: draft });
    for (const [name, text] of Object.entries(useNoteDraftStore.getState()[draftKey] ?? {})) {
      setValue(name, text, { shouldDirty: true });
    }
    const subscription = watch((values) => storeDraft(pick(values, TEXT_FIELDS)));
    return () => {
      subscription.unsubscribe();
      storeDraft(undefined);
    };
  }, [isHydrated, draftKey, watch, setValue]);
}
