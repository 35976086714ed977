export interface AccountApi {}
