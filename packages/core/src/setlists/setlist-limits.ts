export const MAX_NAME_LENGTH = 80;
export const MAX_NOTES_LENGTH = 4000;
export const MAX_ITEM_COUNT = 50;
export const MAX_ITEM_NOTE_LENGTH = 500;
export const MAX_ORDER_LENGTH = 50;
export const MAX_SECTION_NAME_LENGTH = 100;
export const SETLIST_PAGE_SIZE = 500;
