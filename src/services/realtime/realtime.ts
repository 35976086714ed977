export interface Realtime {}
