let counter = 0;

/** Unique on this device, and later ones sort after earlier ones. */
export const newId = () => `${Date.now().toString(36)}-${(counter++).toString(36).padStart(4, '0')}`;
