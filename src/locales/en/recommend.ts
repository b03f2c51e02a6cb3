export const recommend = {};
