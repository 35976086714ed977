export interface CurationApi {}
