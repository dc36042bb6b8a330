export const MATERIAL_TYPES = {
  pdf: { label: 'PDF', noun: 'PDF', icon: 'document-text-outline' },
  image: { label: 'Image', noun: 'image', icon: 'image-outline' },
  note: { label: 'Note', noun: 'note', icon: 'reader-outline' },
};
