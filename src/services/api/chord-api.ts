export interface ChordApi {}
