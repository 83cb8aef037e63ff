export const COMMUNITY_ROUTES = [];
