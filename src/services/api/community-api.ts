export interface CommunityApi {}
