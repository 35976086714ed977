export interface UserDataApi {}
